import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Screen,
  Section,
  TabHeader,
  Text,
} from '@/components';
import { useDevice } from '@/device';
import type { MoreGroup, TabEntry } from '@/features/featureDefinition';
import { useFeatureEntries } from '@/hooks/useFeatureEntries';
import { useRefreshAll } from '@/hooks/useRefreshAll';
import { useTabLayout } from '@/hooks/useTabLayout';
import { openScreen } from '@/navigation/navigationRef';
import type { TabName } from '@/navigation/routes';

const PROFILE_ROW_ID = 'profile';

const GROUPS: { group: MoreGroup; tabNames: TabName[] }[] = [
  { group: 'management', tabNames: ['Events', 'Approvals'] },
  { group: 'administration', tabNames: ['Users'] },
  { group: 'work', tabNames: ['Schedule', 'Timesheets'] },
  { group: 'readiness', tabNames: [] },
  { group: 'account', tabNames: [] },
];

export function MoreScreen() {
  const { t } = useTranslation('more');
  const { appVersion } = useDevice();
  const { overflowTabs } = useTabLayout();
  const rows = useFeatureEntries('moreRows');
  const refreshAll = useRefreshAll();
  const ProfileRow = rows.find(({ id }) => id === PROFILE_ROW_ID)?.component;

  return (
    <Screen header={<TabHeader title={t('title')} />} onRefresh={refreshAll}>
      {ProfileRow && (
        <ListGroup>
          <ProfileRow />
        </ListGroup>
      )}
      {GROUPS.map(({ group, tabNames }) => {
        const groupTabs = overflowTabs.filter(({ name }) =>
          tabNames.includes(name),
        );
        const groupRows = rows.filter(
          (row) => row.group === group && row.id !== PROFILE_ROW_ID,
        );
        if (groupTabs.length + groupRows.length === 0) return null;
        return (
          <Section key={group} title={t(`groups.${group}`)} variant="overline">
            <ListGroup>
              {groupTabs.map((tab) => (
                <TabRow key={tab.name} tab={tab} />
              ))}
              {groupRows.map(({ id, component: MoreRow }) => (
                <MoreRow key={id} />
              ))}
            </ListGroup>
          </Section>
        );
      })}
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: appVersion })}
      </Text>
    </Screen>
  );
}

/** A tab that does not fit in the tab bar. */
function TabRow({ tab }: { tab: TabEntry }) {
  const { t, i18n } = useTranslation('more');
  const count = tab.useBadgeCount?.() ?? 0;
  return (
    <ListRow
      title={tab.getLabel(i18n.t)}
      icon={tab.icon}
      badge={
        count > 0
          ? { label: t('waiting', { count }), tone: 'warning' }
          : undefined
      }
      onPress={() => openScreen(tab.name)}
    />
  );
}
