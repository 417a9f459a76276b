import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

import {
  UnsentItemsBanner,
  useUnsentCount,
} from './components/UnsentItemsBanner';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose(): void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const unsentCount = useUnsentCount();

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
      <UnsentItemsBanner count={unsentCount} />
    </ConfirmationSheet>
  );
}
