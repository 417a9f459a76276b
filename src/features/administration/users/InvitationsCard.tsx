import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  ConfirmationSheet,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useInviteWaitingUsersMutation } from '@/services/api/generated';

/** Invites everyone who has had no invitation, which is the step after an import. */
export function InvitationsCard({ count }: { count: number }) {
  const { t } = useTranslation('administration');
  const [inviteWaitingUsers] = useInviteWaitingUsersMutation();
  const [progress, setProgress] = useState({ sentCount: 0, totalCount: 0 });

  async function inviteAllBatches(): Promise<number> {
    let sentCount = 0;
    let remainingCount = count;
    do {
      setProgress({ sentCount, totalCount: sentCount + remainingCount });
      const batch = await inviteWaitingUsers().unwrap();
      sentCount += batch.invitedCount;
      remainingCount = batch.remainingCount;
    } while (remainingCount > 0);
    return sentCount;
  }

  const invite = useConfirmedWrite(inviteAllBatches, {
    successMessage: (sentCount) => t('invitations.sent', { count: sentCount }),
  });

  return (
    <Card accent="warning">
      <Row>
        <Stack gap="none" isFlexible>
          <Text variant="rowTitle">{t('invitations.waiting', { count })}</Text>
          <Text variant="detail" color="secondary">
            {t('invitations.hint')}
          </Text>
        </Stack>
        <Button
          label={t('invitations.action')}
          size="small"
          variant="tinted"
          icon="send"
          onPress={invite.openSheet}
          requiresConnection
        />
      </Row>
      <ConfirmationSheet
        {...invite.sheetProps}
        title={t('invitations.title', { count })}
        message={t('invitations.message')}
        confirmLabel={t('invitations.confirm')}
      >
        {invite.sheetProps.isLoading && (
          <ProgressBar
            label={t('invitations.progress', progress)}
            total={progress.totalCount}
            segments={[{ value: progress.sentCount, tone: 'primary' }]}
          />
        )}
      </ConfirmationSheet>
    </Card>
  );
}
