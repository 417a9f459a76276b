import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { OwnItemList } from './components/OwnItemList';
import { useCertifications } from './hooks/useItems';

export function CertificationsScreen({
  navigation,
}: ScreenProps<'Certifications'>) {
  const certifications = useCertifications(useCurrentUser().id);
  return (
    <OwnItemList
      kind="certifications"
      icon="award"
      list={certifications}
      onPickFile={(file) => navigation.navigate('CertificationForm', { file })}
    />
  );
}
