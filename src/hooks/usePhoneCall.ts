import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { useDevice } from '@/device';

/** Returns a function that opens the dialler. A device without one shows the number instead. */
export function usePhoneCall(): (phone: string) => void {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (phone) => {
    system.openUrl(`tel:${phone}`).catch(() =>
      showToast({
        tone: 'danger',
        title: t('contact.callFailed', { phone }),
      }),
    );
  };
}
