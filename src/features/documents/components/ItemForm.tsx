import { useState, type ReactNode } from 'react';
import {
  useFormState,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  getVisibleData,
  QueryView,
  Screen,
  SkeletonForm,
  StackHeader,
  useCloseWhenSaved,
  type QueryState,
} from '@/components';
import type { PickedFile } from '@/device';
import {
  AttachedFileCard,
  PickedFileCard,
} from '@/features/files/components/FileCard';
import { FileSourceSheet } from '@/features/files/components/FileSourceSheet';
import { UploadFooter } from '@/features/files/components/UploadFooter';
import { useUploadingWrite } from '@/features/files/hooks/useUploadingWrite';
import { spacing } from '@/theme';

import { getItemTitle, type Item } from '../items';

interface ItemFormProps<Values extends FieldValues> {
  title: string;
  form: UseFormReturn<Values>;
  /** The item that is being changed. Without one, `initialFile` is set. */
  item: Item | undefined;
  initialFile: PickedFile | undefined;
  /** `fileRef` is the new upload, or else the item's current file. */
  onSave: (values: Values, fileRef: string) => Promise<unknown>;
  successMessage: string;
  /** The fields. */
  children: ReactNode;
}

/** The screen that uploads a file and saves its certification or document. */
export function ItemForm<Values extends FieldValues>({
  title,
  form,
  item,
  initialFile,
  onSave,
  successMessage,
  children,
}: ItemFormProps<Values>) {
  const { t } = useTranslation(['documents', 'common']);
  const { isDirty } = useFormState({ control: form.control });
  const [file, setFile] = useState(initialFile);
  const [isSourceOpen, setIsSourceOpen] = useState(false);
  const [isSaved, setIsSaved] = useState(false);

  const write = useUploadingWrite({
    form,
    files: file ? [file] : [],
    save(values, [fileRef = item?.fileRef]) {
      if (!fileRef) throw new Error('ItemForm needs item or initialFile');
      return onSave(values, fileRef);
    },
    successMessage,
    onSuccess: () => setIsSaved(true),
  });

  useCloseWhenSaved(isSaved);

  const changeButton = (
    <Button
      label={t('form.change')}
      accessibilityLabel={t('form.changeFile')}
      variant="tinted"
      size="small"
      isDisabled={write.isPending}
      onPress={() => setIsSourceOpen(true)}
    />
  );

  return (
    <Screen
      header={<StackHeader title={title} />}
      contentStyle={{ gap: spacing.lg }}
      footer={
        <UploadFooter
          write={write}
          label={t(file ? 'form.upload' : 'common:actions.save')}
          icon={file && 'upload'}
        />
      }
    >
      {file && <PickedFileCard file={file} action={changeButton} />}
      {!file && item && (
        <AttachedFileCard
          file={item}
          title={getItemTitle(item)}
          action={changeButton}
        />
      )}
      {children}
      <FileSourceSheet
        isOpen={isSourceOpen}
        onClose={() => setIsSourceOpen(false)}
        title={t('form.changeFile')}
        message={t('form.photoAdvice')}
        onPick={setFile}
      />
      <DiscardGuard isDirty={!isSaved && (isDirty || file !== undefined)} />
    </Screen>
  );
}

interface ItemLoaderProps<Data> {
  title: string;
  query: QueryState<Data>;
  children: (item: Data) => ReactNode;
}

/** Shows the query's state as a screen until there is an item to edit. */
export function ItemLoader<Data>({
  title,
  query,
  children,
}: ItemLoaderProps<Data>) {
  const item = getVisibleData(query);
  if (item !== undefined) return children(item);
  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={query} skeleton={<SkeletonForm />}>
        {children}
      </QueryView>
    </Screen>
  );
}
