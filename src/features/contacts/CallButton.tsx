import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components';
import { usePhoneCall } from '@/hooks/usePhoneCall';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <IconButton
      icon="phone"
      variant="tinted"
      label={t('contact.callPerson', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
