import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components';
import { AttachedFileCard } from '@/features/files/components/FileCard';
import { formatDate, toIsoDate } from '@/formatting';
import type { ScreenProps } from '@/navigation/routes';
import {
  useDeleteDocumentMutation,
  useGetDocumentQuery,
  type Document,
} from '@/services/api/generated';

import { ItemScreen } from './components/ItemScreen';
import { ItemSummary } from './components/ItemSummary';

export function DocumentScreen({ route, navigation }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { t } = useTranslation('documents');
  const query = useGetDocumentQuery({ documentId });
  const [deleteDocument] = useDeleteDocumentMutation();

  return (
    <ItemScreen
      title={t('documents.detailTitle')}
      query={query}
      onEdit={(file) =>
        navigation.navigate('DocumentForm', { documentId, file })
      }
      onDelete={() => deleteDocument({ documentId }).unwrap()}
    >
      {(document) => <DocumentDetails document={document} />}
    </ItemScreen>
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
