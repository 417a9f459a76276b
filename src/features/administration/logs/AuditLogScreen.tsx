import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  List,
  OptionSheet,
  Row,
  Screen,
  StackHeader,
} from '@/components';
import { usePagedList } from '@/hooks/usePagedList';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { api } from '@/services/api/generated';

import {
  AUDIT_ACTIONS,
  AuditEntryRow,
  type AuditAction,
} from './AuditEntryRow';
import { useDaySection } from './useDaySection';

type AuditFilter = AuditAction | 'all';

const FILTERS: AuditFilter[] = ['all', ...AUDIT_ACTIONS];

export function AuditLogScreen({ route }: ScreenProps<'AuditLog'>) {
  const { t } = useTranslation('administration');
  const [filter, setFilter] = useState<AuditFilter>('all');
  const [isChoosingFilter, setIsChoosingFilter] = useState(false);
  const entries = usePagedList(api.endpoints.listAuditEntries, {
    action: filter === 'all' ? undefined : filter,
    subjectId: route.params?.subjectId,
  });
  const { timeZone } = useCurrentUser();
  const getSection = useDaySection(timeZone);

  const selectFilter = (value: AuditFilter) => {
    setFilter(value);
    setIsChoosingFilter(false);
  };

  return (
    <Screen
      layout="fill"
      header={
        <StackHeader
          title={t('audit.title')}
          subtitle={route.params?.subjectName}
        />
      }
      toolbar={
        <Row>
          <Chip
            icon="filter"
            label={t(`audit.actions.${filter}`)}
            onPress={() => setIsChoosingFilter(true)}
          />
        </Row>
      }
    >
      <List
        key={filter}
        query={entries}
        items={entries.items}
        getKey={(entry) => entry.id}
        getSection={getSection}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        empty={{
          icon: 'list',
          title: t('audit.emptyTitle'),
          message: t('audit.emptyMessage'),
        }}
      />
      <OptionSheet
        isOpen={isChoosingFilter}
        onClose={() => setIsChoosingFilter(false)}
        title={t('audit.filterTitle')}
        options={FILTERS.map((value) => ({
          value,
          label: t(`audit.actions.${value}`),
        }))}
        selectedValues={[filter]}
        onSelect={selectFilter}
      />
    </Screen>
  );
}
