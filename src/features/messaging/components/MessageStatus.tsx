import { useTranslation } from 'react-i18next';

import { Button, Icon, Row, Stack, Text } from '@/components';
import { formatTime, joinDetails } from '@/formatting';
import { useOfflineQueue } from '@/hooks/useOfflineQueue';
import type { QueueItem } from '@/services/offlineQueue/queueItems';

import type { ChatRow } from '../chatRows';

function RefusalNotice({ item }: { item: QueueItem }) {
  const { t } = useTranslation(['messaging', 'common']);
  const { retry, discard } = useOfflineQueue();
  return (
    <Stack gap="xs" align="flex-end">
      <Text role="alert" variant="caption" color="danger" align="right">
        {joinDetails(t('status.notSent'), item.refusalMessage)}
      </Text>
      <Row gap="lg">
        <Button
          variant="text"
          size="small"
          tone="danger"
          label={t('common:actions.delete')}
          onPress={() => discard(item.id)}
        />
        <Button
          variant="text"
          size="small"
          label={t('common:actions.retry')}
          onPress={() => retry(item.id)}
        />
      </Row>
    </Stack>
  );
}

/** The line under a bubble: its time, and for the user's own message how far it has got. */
export function MessageStatus({
  row,
  isTeam,
}: {
  row: ChatRow;
  isTeam: boolean;
}) {
  const { t } = useTranslation('messaging');
  if (row.queued?.status === 'refused')
    return <RefusalNotice item={row.queued} />;
  if (!row.endsRun) return null;

  const time = formatTime(row.sentAt);
  const readCount = row.stored?.readCount ?? 0;

  function getOwnStatus() {
    if (row.queued)
      return { text: t('status.sending'), icon: 'clock' } as const;
    if (readCount === 0)
      return {
        text: joinDetails(time, t('status.sent')),
        icon: 'check',
      } as const;
    const readText = isTeam
      ? t('status.readBy', { count: readCount })
      : t('status.read');
    return { text: joinDetails(time, readText), icon: 'check-circle' } as const;
  }

  const ownStatus = row.isOwn ? getOwnStatus() : undefined;
  return (
    <Row gap="xs">
      <Text variant="caption" color="secondary" isTabular>
        {ownStatus?.text ?? time}
      </Text>
      {ownStatus && (
        <Icon
          name={ownStatus.icon}
          size={12}
          color={readCount > 0 ? 'primary' : 'secondary'}
        />
      )}
    </Row>
  );
}
