import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '@/theme';

/** Returns a RefreshControl that spins until the result of onRefresh settles, and not on background refetches. */
export function useRefreshControl(onRefresh?: () => unknown) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.tones.primary.text]}
      progressBackgroundColor={colors.card}
    />
  );
}
