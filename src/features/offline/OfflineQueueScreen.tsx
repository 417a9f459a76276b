import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  ConfirmationSheet,
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  Row,
  Screen,
  Section,
  Stack,
  StackHeader,
  Text,
} from '@/components';
import { formatDateTime, joinDetails } from '@/formatting';
import { useOfflineQueue, useQueueItems } from '@/hooks/useOfflineQueue';
import { useWrite } from '@/hooks/useWrite';
import type { QueueItem } from '@/services/offlineQueue/queueItems';

const ICONS_BY_KIND = {
  clockEvent: 'clock',
  message: 'message-square',
} as const;

function formatItemDetail(item: QueueItem): string {
  return item.kind === 'message'
    ? joinDetails(formatDateTime(item.body.sentAt), item.body.text)
    : formatDateTime(item.body.at);
}

export function OfflineQueueScreen() {
  const { t } = useTranslation('offline');
  const send = useWrite(useOfflineQueue().flush);
  const items = useQueueItems();
  const refusedItems = items.filter((item) => item.status === 'refused');
  const waitingItems = items.filter((item) => item.status === 'waiting');

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}
      footer={
        waitingItems.length > 0 && (
          <Button
            label={t('sendNow')}
            onPress={send.run}
            isLoading={send.isPending}
            requiresConnection
          />
        )
      }
    >
      {items.length === 0 && (
        <EmptyState
          icon="check-circle"
          title={t('allSent')}
          message={t('emptyMessage')}
        />
      )}
      {refusedItems.length > 0 && (
        <Section title={t('refusedSection')}>
          {refusedItems.map((item) => (
            <RefusedItemCard key={item.id} item={item} />
          ))}
        </Section>
      )}
      {waitingItems.length > 0 && (
        <Section title={t('waitingSection')}>
          <ListGroup>
            {waitingItems.map((item) => (
              <ListRow
                key={item.id}
                icon={ICONS_BY_KIND[item.kind]}
                tone="warning"
                title={item.title}
                subtitle={formatItemDetail(item)}
                numberOfLines={2}
              />
            ))}
          </ListGroup>
          <Text variant="detail" color="secondary">
            {t('waitingHint')}
          </Text>
        </Section>
      )}
    </Screen>
  );
}

function RefusedItemCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation(['offline', 'common']);
  const { retry, discard } = useOfflineQueue();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, kind, title } = item;

  return (
    <Card accent="danger">
      <Stack>
        <Row align="flex-start">
          <IconTile icon={ICONS_BY_KIND[kind]} tone="danger" />
          <Stack gap="xs" isFlexible>
            <Text variant="rowTitle">{title}</Text>
            <Text variant="detail" color="secondary" selectable>
              {formatItemDetail(item)}
            </Text>
            <Text color="danger">{item.refusalMessage}</Text>
          </Stack>
        </Row>
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            label={t('common:actions.remove')}
            accessibilityLabel={t('removeItem', { title })}
            onPress={() => setIsConfirming(true)}
          />
          {!item.isRefusalFinal && (
            <Button
              variant="tinted"
              size="small"
              label={t('common:actions.retry')}
              accessibilityLabel={t('retryItem', { title })}
              onPress={() => void retry(id)}
            />
          )}
        </ButtonRow>
      </Stack>
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('remove.title')}
        message={t(`remove.${kind}`)}
        confirmLabel={t('common:actions.remove')}
        onConfirm={() => void discard(id)}
        isDestructive
      />
    </Card>
  );
}
