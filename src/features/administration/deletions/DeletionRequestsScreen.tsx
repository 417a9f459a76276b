import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  List,
  ListRow,
  Screen,
  SegmentedControl,
  StackHeader,
} from '@/components';
import { formatDate, MINUTE_MS, toIsoDate } from '@/formatting';
import { useNow } from '@/hooks/useNow';
import { usePagedList } from '@/hooks/usePagedList';
import type { ScreenProps } from '@/navigation/routes';
import { api, type DeletionRequest } from '@/services/api/generated';

import { PendingDeletionCard } from './PendingDeletionCard';

const STATUSES: DeletionRequest['status'][] = ['pending', 'done'];

export function DeletionRequestsScreen({
  navigation,
}: ScreenProps<'DeletionRequests'>) {
  const { t } = useTranslation('administration');
  const [status, setStatus] = useState<DeletionRequest['status']>('pending');
  const requests = usePagedList(api.endpoints.listDeletionRequests, { status });
  const nowMs = useNow(MINUTE_MS);

  const renderRequest = (request: DeletionRequest) =>
    request.completedAt === null ? (
      // The key stops a recycled cell from keeping another person's open confirmation.
      <PendingDeletionCard key={request.id} request={request} nowMs={nowMs} />
    ) : (
      <ListRow
        leading={<Avatar name={request.userName} tone="neutral" />}
        title={request.userName}
        subtitle={t('deletions.completedOn', {
          date: formatDate(toIsoDate(request.completedAt), 'year'),
        })}
        onPress={() => navigation.navigate('User', { userId: request.userId })}
      />
    );

  return (
    <Screen
      layout="fill"
      header={<StackHeader title={t('deletions.title')} />}
      toolbar={
        <SegmentedControl
          options={STATUSES.map((value) => ({
            value,
            label: t(`deletions.${value}.label`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <List
        query={requests}
        items={requests.items}
        getKey={(request) => request.id}
        variant={status === 'pending' ? 'cards' : 'grouped'}
        renderItem={renderRequest}
        empty={{
          icon: 'user-check',
          title: t(`deletions.${status}.emptyTitle`),
          message: t(`deletions.${status}.emptyMessage`),
        }}
      />
    </Screen>
  );
}
