import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useDevice } from '@/device';

export function useOpenInBrowser(): (url: string) => void {
  const { t } = useTranslation('training');
  const { system } = useDevice();
  return (url) => {
    system
      .openUrl(url)
      .catch(() =>
        showToast({ tone: 'danger', title: t('content.browserError') }),
      );
  };
}
