import { useTranslation } from 'react-i18next';

import {
  getVisibleData,
  KeyValueRow,
  QueryView,
  Screen,
  SkeletonList,
  StackHeader,
} from '@/components';
import type { PickedFile } from '@/device';
import { AttachedFileCard } from '@/features/files/components/FileCard';
import { formatDate, toIsoDate } from '@/formatting';
import { useCurrentUser, useHasPermission } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeleteDocumentMutation,
  useGetDocumentQuery,
  type Document,
} from '@/services/api/generated';

import { ItemSummary } from './components/ItemSummary';
import { OwnerMenu, ReplaceButton } from './components/OwnerActions';

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { t } = useTranslation('documents');
  const query = useGetDocumentQuery({ documentId });
  const [deleteDocument] = useDeleteDocumentMutation();
  const document = getVisibleData(query);
  const isOwn = useCurrentUser().id === document?.userId;
  const canEdit = useHasPermission('documents.upload') && isOwn;

  const openForm = (file?: PickedFile) =>
    navigation.navigate('DocumentForm', { documentId, file });

  return (
    <Screen
      header={
        <StackHeader
          title={t('documents.detailTitle')}
          actions={
            canEdit && (
              <OwnerMenu
                item={document}
                onEdit={() => openForm()}
                onDelete={() => deleteDocument({ documentId }).unwrap()}
              />
            )
          }
        />
      }
      footer={canEdit && <ReplaceButton onPickFile={openForm} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<SkeletonList variant="cards" />}>
        {(data) => <DocumentDetails document={data} />}
      </QueryView>
    </Screen>
  );
}

function DocumentDetails({ document }: { document: Document }) {
  const { t } = useTranslation('documents');
  return (
    <>
      <ItemSummary item={document}>
        <KeyValueRow
          label={t('detail.uploaded')}
          value={formatDate(toIsoDate(document.uploadedAt), 'year')}
        />
        {document.expiresAt && (
          <KeyValueRow
            label={t('detail.expires')}
            value={formatDate(document.expiresAt, 'year')}
          />
        )}
      </ItemSummary>
      <AttachedFileCard file={document} title={document.type} />
    </>
  );
}
