import { useTranslation } from 'react-i18next';

import { Banner, ConfirmationSheet, ListGroup, ListRow } from '@/components';
import { formatDate, toIsoDate } from '@/formatting';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useCurrentUser } from '@/hooks/useSession';
import { useWrite } from '@/hooks/useWrite';
import {
  useCreateDeletionRequestMutation,
  useGetMyDeletionRequestQuery,
  useWithdrawDeletionRequestMutation,
} from '@/services/api/generated';
import { invalidateTags } from '@/store/cacheUpdates';
import { useAppDispatch } from '@/store/hooks';

import { DeletionEffects } from './DeletionEffects';

export function AccountDeletion() {
  const dispatch = useAppDispatch();
  const refetchProfile = () => void dispatch(invalidateTags(['Me']));
  return useCurrentUser().status === 'deletion_requested' ? (
    <PendingDeletionBanner onWithdrawn={refetchProfile} />
  ) : (
    <RequestDeletionRow onRequested={refetchProfile} />
  );
}

function RequestDeletionRow({ onRequested }: { onRequested(): void }) {
  const { t } = useTranslation('profile');
  const { agencyName } = useCurrentUser();
  const [createDeletionRequest] = useCreateDeletionRequestMutation();
  const request = useConfirmedWrite(() => createDeletionRequest().unwrap(), {
    successMessage: t('deletion.requested'),
    onSuccess: onRequested,
  });
  return (
    <>
      <ListGroup>
        <ListRow
          icon="trash-2"
          title={t('deletion.action')}
          isDestructive
          hasChevron={false}
          onPress={request.openSheet}
        />
      </ListGroup>
      <ConfirmationSheet
        {...request.sheetProps}
        title={t('deletion.title')}
        message={t('deletion.message', { agencyName })}
        confirmLabel={t('deletion.confirm')}
        isDestructive
      >
        <DeletionEffects />
      </ConfirmationSheet>
    </>
  );
}

function PendingDeletionBanner({ onWithdrawn }: { onWithdrawn(): void }) {
  const { t } = useTranslation('profile');
  const dueAt = useGetMyDeletionRequestQuery().data?.dueAt;
  const [withdrawDeletionRequest] = useWithdrawDeletionRequestMutation();
  const withdraw = useWrite(() => withdrawDeletionRequest().unwrap(), {
    successMessage: t('deletion.withdrawn'),
    onSuccess: onWithdrawn,
  });
  return (
    <Banner
      tone="warning"
      icon="clock"
      title={
        dueAt
          ? t('deletion.dueTitle', {
              date: formatDate(toIsoDate(dueAt), 'year'),
            })
          : t('deletion.pendingTitle')
      }
      message={t('deletion.pendingMessage')}
      action={{
        label: t('deletion.withdraw'),
        onPress: withdraw.run,
        isLoading: withdraw.isPending,
        requiresConnection: true,
      }}
    />
  );
}
