import type { RouteName } from '@/navigation/routes';

import { useFeatureEntries } from './useFeatureEntries';

export function useCanOpenScreen(name: RouteName): boolean {
  const screens = useFeatureEntries('screens');
  const tabs = useFeatureEntries('tabs');
  return [...screens, ...tabs].some((entry) => entry.name === name);
}
