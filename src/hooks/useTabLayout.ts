import { useMemo } from 'react';

import type { TabEntry } from '@/features/featureDefinition';
import type { TabName } from '@/navigation/routes';

import { useFeatureEntries } from './useFeatureEntries';

const WORK_TAB_COUNT = 2;
const WORK_TABS_BY_PRIORITY: TabName[] = [
  'Events',
  'Users',
  'Approvals',
  'Schedule',
  'Timesheets',
];

interface TabLayout {
  barTabs: TabEntry[];
  /** Permitted tabs that do not fit in the bar. They open from More, on the stack. */
  overflowTabs: TabEntry[];
}

export function useTabLayout(): TabLayout {
  const tabs = useFeatureEntries('tabs');
  return useMemo(() => {
    const findTabs = (names: TabName[]) =>
      names.flatMap((name) => tabs.filter((tab) => tab.name === name));
    const workTabs = findTabs(WORK_TABS_BY_PRIORITY);
    return {
      barTabs: [
        ...findTabs(['Home']),
        ...workTabs.slice(0, WORK_TAB_COUNT),
        ...findTabs(['Messages', 'More']),
      ],
      overflowTabs: workTabs.slice(WORK_TAB_COUNT),
    };
  }, [tabs]);
}
