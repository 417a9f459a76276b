import { yupResolver } from '@hookform/resolvers/yup';
import { skipToken } from '@reduxjs/toolkit/query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/device';
import type { ScreenProps } from '@/navigation/routes';
import {
  useCreateDocumentMutation,
  useGetDocumentQuery,
  useUpdateDocumentMutation,
  type Document,
} from '@/services/api/generated';

import { OptionalDateField, TitleField } from './components/itemFields';
import { ItemForm, ItemLoader } from './components/ItemForm';
import { documentSchema, type DocumentValues } from './schemas';

const TYPE_KEYS = ['photoId', 'rightToWork', 'contract', 'address'] as const;

export function DocumentFormScreen({ route }: ScreenProps<'DocumentForm'>) {
  const { documentId, file } = route.params;
  const { t } = useTranslation('documents');
  const query = useGetDocumentQuery(documentId ? { documentId } : skipToken);
  if (!documentId) {
    return <DocumentForm title={t('documents.add')} file={file} />;
  }
  const title = t('documents.update');
  return (
    <ItemLoader title={title} query={query}>
      {(data) => <DocumentForm title={title} file={file} document={data} />}
    </ItemLoader>
  );
}

interface DocumentFormProps {
  title: string;
  file: PickedFile | undefined;
  document?: Document;
}

function DocumentForm({ title, file, document }: DocumentFormProps) {
  const { t } = useTranslation('documents');
  const [createDocument] = useCreateDocumentMutation();
  const [updateDocument] = useUpdateDocumentMutation();
  const form = useForm<DocumentValues>({
    resolver: yupResolver(documentSchema),
    defaultValues: {
      type: document?.type ?? '',
      expiresAt: document?.expiresAt ?? '',
    },
  });

  function saveDocument({ type, expiresAt }: DocumentValues, fileRef: string) {
    const body = { type, expiresAt: expiresAt || null, fileRef };
    return document
      ? updateDocument({
          documentId: document.id,
          documentUpdate: body,
        }).unwrap()
      : createDocument({ documentCreate: body }).unwrap();
  }

  return (
    <ItemForm
      title={title}
      form={form}
      item={document}
      initialFile={file}
      onSave={saveDocument}
      successMessage={t('documents.saved')}
    >
      <TitleField
        control={form.control}
        name="type"
        label={t('form.type')}
        suggestions={TYPE_KEYS.map((key) => t(`documents.types.${key}`))}
      />
      <OptionalDateField
        control={form.control}
        name="expiresAt"
        label={t('form.expiresAt')}
      />
    </ItemForm>
  );
}
