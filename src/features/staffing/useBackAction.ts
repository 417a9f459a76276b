import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components';

/** The next step of an empty state that leaves nothing to do on its screen. */
export function useBackAction(): ButtonProps {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  return {
    label: t('goBack'),
    variant: 'secondary',
    onPress: navigation.goBack,
  };
}
