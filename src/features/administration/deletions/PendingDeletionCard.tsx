import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Button,
  ButtonRow,
  Card,
  ConfirmationSheet,
  Row,
  Stack,
  Text,
} from '@/components';
import { DeletionEffects } from '@/features/profile/components/DeletionEffects';
import { formatDate, toIsoDate } from '@/formatting';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { openScreen } from '@/navigation/navigationRef';
import {
  useCompleteDeletionRequestMutation,
  type DeletionRequest,
} from '@/services/api/generated';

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
    <Card>
      <Row>
        <Avatar name={name} />
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle">{name}</Text>
          <Text variant="detail" color="secondary">
            {t('deletions.dates', {
              requestedDate: formatDate(
                toIsoDate(request.requestedAt),
                'short',
              ),
              dueDate: formatDate(toIsoDate(request.dueAt), 'short'),
            })}
          </Text>
        </Stack>
        <Badge {...getDueBadge(request.dueAt, nowMs)} />
      </Row>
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
