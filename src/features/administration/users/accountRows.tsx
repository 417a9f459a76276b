import { useTranslation } from 'react-i18next';

import {
  ConfirmationSheet,
  ListRow,
  useIsOffline,
  type ListRowProps,
} from '@/components';
import { formatDateTime } from '@/formatting';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import {
  useInviteUserMutation,
  useResetUserFaceMutation,
  useResetUserPasswordMutation,
  useUpdateUserMutation,
  type User,
} from '@/services/api/generated';

type AccountAction =
  | 'invitation'
  | 'resendInvitation'
  | 'resetPassword'
  | 'resetFace'
  | 'exempt'
  | 'removeExemption'
  | 'deactivate'
  | 'reactivate';

interface UserProps {
  user: User;
}

interface AccountActionRowProps
  extends
    UserProps,
    Pick<ListRowProps, 'icon' | 'tone' | 'subtitle' | 'isDestructive'> {
  /** Selects the texts of the row, the sheet and the toast. */
  action: AccountAction;
  write(): Promise<User>;
}

function AccountActionRow({
  user: { name, email },
  action,
  write,
  ...row
}: AccountActionRowProps) {
  const { t } = useTranslation('administration');
  const { openSheet, sheetProps } = useConfirmedWrite(write, {
    successMessage: t(`user.${action}.done`, { name, email }),
  });
  const isOffline = useIsOffline();
  const label = t(`user.${action}.action`);
  return (
    <>
      <ListRow
        title={label}
        hasChevron={false}
        isDisabled={isOffline}
        onPress={openSheet}
        {...row}
      />
      <ConfirmationSheet
        {...sheetProps}
        title={t(`user.${action}.title`, { name })}
        message={t(`user.${action}.message`, { email })}
        confirmLabel={label}
        isDestructive={row.isDestructive}
      />
    </>
  );
}

export function InvitationRow({ user }: UserProps) {
  const { t } = useTranslation('administration');
  const [inviteUser] = useInviteUserMutation();
  return (
    <AccountActionRow
      user={user}
      action={user.invitedAt ? 'resendInvitation' : 'invitation'}
      icon="send"
      subtitle={
        user.invitedAt &&
        t('user.resendInvitation.subtitle', {
          time: formatDateTime(user.invitedAt),
        })
      }
      write={() => inviteUser({ userId: user.id }).unwrap()}
    />
  );
}

export function ResetPasswordRow({ user }: UserProps) {
  const { t } = useTranslation('administration');
  const [resetUserPassword] = useResetUserPasswordMutation();
  return (
    <AccountActionRow
      user={user}
      action="resetPassword"
      icon="lock"
      subtitle={t('user.resetPassword.subtitle')}
      write={() => resetUserPassword({ userId: user.id }).unwrap()}
    />
  );
}

export function ResetFaceRow({ user }: UserProps) {
  const { t } = useTranslation('administration');
  const [resetUserFace] = useResetUserFaceMutation();
  return (
    <AccountActionRow
      user={user}
      action="resetFace"
      icon="refresh-cw"
      tone="success"
      subtitle={t('user.resetFace.subtitle')}
      write={() => resetUserFace({ userId: user.id }).unwrap()}
    />
  );
}

export function FaceExemptionRow({ user }: UserProps) {
  const { t } = useTranslation('administration');
  const [updateUser] = useUpdateUserMutation();
  const isExempt = user.faceState === 'exempt';
  const action = isExempt ? 'removeExemption' : 'exempt';
  return (
    <AccountActionRow
      user={user}
      action={action}
      icon={isExempt ? 'camera' : 'camera-off'}
      tone="warning"
      subtitle={t(`user.${action}.subtitle`)}
      write={() =>
        updateUser({
          userId: user.id,
          userUpdate: { isFaceExempt: !isExempt },
        }).unwrap()
      }
    />
  );
}

export function StatusRow({ user }: UserProps) {
  const [updateUser] = useUpdateUserMutation();
  const isActive = user.status !== 'deactivated';
  const status = isActive ? 'deactivated' : 'active';
  return (
    <AccountActionRow
      user={user}
      action={isActive ? 'deactivate' : 'reactivate'}
      icon={isActive ? 'user-x' : 'user-check'}
      tone="success"
      isDestructive={isActive}
      write={() =>
        updateUser({ userId: user.id, userUpdate: { status } }).unwrap()
      }
    />
  );
}
