import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components';

export function FillAutomaticallyButton({ eventId }: { eventId: string }) {
  const { t } = useTranslation('staffing');
  const navigation = useNavigation();
  return (
    <Button
      icon="zap"
      label={t('proposals.title')}
      requiresConnection
      onPress={() => navigation.navigate('FillProposals', { eventId })}
    />
  );
}
