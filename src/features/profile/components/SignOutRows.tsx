import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListRow } from '@/components';
import { SignOutSheet } from '@/features/auth/SignOutSheet';
import {
  UnsentItemsBanner,
  useUnsentCount,
} from '@/features/auth/components/UnsentItemsBanner';
import { useConfirmedWrite } from '@/hooks/useConfirmedWrite';
import { useLogOutEverywhereMutation } from '@/services/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/sessionThunks';

export function SignOutRow() {
  const { t } = useTranslation('profile');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('signOut')}
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <SignOutSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

export function SignOutEverywhereRow() {
  const { t } = useTranslation('profile');
  const dispatch = useAppDispatch();
  const unsentCount = useUnsentCount();
  const [logOutEverywhere] = useLogOutEverywhereMutation();
  const signOut = useConfirmedWrite(() => logOutEverywhere().unwrap(), {
    onSuccess: () => void dispatch(endSession(null)),
  });
  return (
    <>
      <ListRow
        icon="smartphone"
        tone="neutral"
        title={t('signOutEverywhere.action')}
        subtitle={t('signOutEverywhere.subtitle')}
        hasChevron={false}
        onPress={signOut.openSheet}
      />
      <ConfirmationSheet
        {...signOut.sheetProps}
        title={t('signOutEverywhere.title')}
        message={t('signOutEverywhere.message')}
        confirmLabel={t('signOutEverywhere.action')}
        isDestructive
      >
        <UnsentItemsBanner count={unsentCount} />
      </ConfirmationSheet>
    </>
  );
}
