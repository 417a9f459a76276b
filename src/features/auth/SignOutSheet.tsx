import { useTranslation } from 'react-i18next';

import { Banner, ConfirmationSheet } from '@/components';
import { useQueueItems } from '@/hooks/useOfflineQueue';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const unsentCount = useQueueItems().filter(
    (item) => item.status === 'waiting',
  ).length;

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t(
        unsentCount > 0 ? 'signOut.confirmWithUnsent' : 'signOut.confirm',
      )}
      onConfirm={() => void dispatch(signOut())}
      isDestructive
    >
      {unsentCount > 0 && (
        <Banner
          tone="warning"
          title={t('signOut.unsentTitle', { count: unsentCount })}
          message={t('signOut.unsentMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}
