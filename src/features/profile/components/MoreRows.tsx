import { useTranslation } from 'react-i18next';

import { Avatar, ListRow } from '@/components';
import { joinDetails } from '@/formatting';
import { useCurrentUser } from '@/hooks/useSession';
import { openScreen } from '@/navigation/navigationRef';

export function ProfileRow() {
  const { t } = useTranslation('profile');
  const { name, roleName, orgName } = useCurrentUser();
  return (
    <ListRow
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={joinDetails(roleName, orgName)}
      accessibilityLabel={t('openProfile', { name })}
      onPress={() => openScreen('Profile')}
    />
  );
}

export function PrivacyRow() {
  const { t } = useTranslation('profile');
  return (
    <ListRow
      icon="shield"
      tone="neutral"
      title={t('privacy.title')}
      subtitle={t('privacy.subtitle')}
      onPress={() => openScreen('Privacy')}
    />
  );
}
