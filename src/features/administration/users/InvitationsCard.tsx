import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  ConfirmationSheet,
  ListRow,
  ProgressBar,
} from '@/components';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useInviteWaitingUsersMutation } from '@/services/api/generated';
import { spacing } from '@/theme';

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
    <Card accent="warning" style={styles.card}>
      <ListRow
        title={t('invitations.waiting', { count })}
        subtitle={t('invitations.hint')}
        action={
          <Button
            label={t('invitations.action')}
            size="small"
            variant="tinted"
            icon="send"
            onPress={invite.openSheet}
            requiresConnection
          />
        }
      />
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

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
