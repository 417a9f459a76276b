import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';

import { OwnItemList } from './components/OwnItemList';
import { useDocuments } from './hooks/useItems';

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>) {
  const documents = useDocuments(useCurrentUser().id);
  return (
    <OwnItemList
      kind="documents"
      icon="file-text"
      list={documents}
      onPickFile={(file) => navigation.navigate('DocumentForm', { file })}
    />
  );
}
