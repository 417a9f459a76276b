import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components';

interface RejectionSheetProps {
  title: string;
  isOpen: boolean;
  isLoading: boolean;
  onSubmit: (reason: string) => void;
  onClose: () => void;
}

export function RejectionSheet(props: RejectionSheetProps) {
  const { t } = useTranslation('roster');
  return (
    <ReasonSheet
      isDestructive
      message={t('review.rejectMessage')}
      confirmLabel={t('review.reject')}
      suggestions={[
        t('review.suggestions.notHere'),
        t('review.suggestions.wrongTime'),
        t('review.suggestions.wrongPerson'),
      ]}
      {...props}
    />
  );
}
