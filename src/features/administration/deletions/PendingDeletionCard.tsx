import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  ConfirmationSheet,
  ListRow,
} from '@/components';
import { DeletionEffects } from '@/features/profile/components/DeletionEffects';
import { formatDate, toIsoDate } from '@/formatting';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { openScreen } from '@/navigation/navigationRef';
import {
  useCompleteDeletionRequestMutation,
  type DeletionRequest,
} from '@/services/api/generated';
import { spacing } from '@/theme';

import { getDueBadge } from './dueBadge';

interface PendingDeletionCardProps {
  request: DeletionRequest;
  nowMs: number;
}

export function PendingDeletionCard({
  request,
  nowMs,
}: PendingDeletionCardProps) {
  const { t } = useTranslation('administration');
  const { id: requestId, userId, userName: name } = request;
  const [completeDeletionRequest] = useCompleteDeletionRequestMutation();
  const complete = useConfirmedWrite(
    () => completeDeletionRequest({ requestId }).unwrap(),
    {
      successMessage: t('deletions.completed', { name }),
    },
  );

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={t('deletions.dates', {
          requestedDate: formatDate(toIsoDate(request.requestedAt), 'short'),
          dueDate: formatDate(toIsoDate(request.dueAt), 'short'),
        })}
        badge={getDueBadge(request.dueAt, nowMs)}
      />
      <ButtonRow>
        <Button
          label={t('deletions.view')}
          accessibilityLabel={t('deletions.viewPerson', { name })}
          variant="secondary"
          size="small"
          onPress={() => openScreen('User', { userId })}
        />
        <Button
          label={t('deletions.complete')}
          accessibilityLabel={t('deletions.completePerson', { name })}
          variant="tinted"
          tone="danger"
          size="small"
          onPress={complete.openSheet}
          requiresConnection
        />
      </ButtonRow>
      <ConfirmationSheet
        {...complete.sheetProps}
        title={t('deletions.confirmTitle', { name })}
        message={t('deletions.confirmMessage')}
        confirmLabel={t('deletions.confirm')}
        isDestructive
      >
        <DeletionEffects />
      </ConfirmationSheet>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingTop: spacing.xs } });
