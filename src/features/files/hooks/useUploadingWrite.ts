import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { PickedFile } from '@/device';
import { useWrite } from '@/hooks/useWrite';

import { useFileUploads } from './useFileUploads';

interface UploadingWriteOptions<Values extends FieldValues, Result> {
  form: UseFormReturn<Values>;
  files: readonly PickedFile[];
  /** `fileRefs` has the order of `files`. */
  save(values: Values, fileRefs: string[]): Promise<Result>;
  successMessage: string;
  onSuccess(result: Result): void;
}

/** Submits a form that has files. UploadFooter renders the result. */
export function useUploadingWrite<Values extends FieldValues, Result>({
  form,
  files,
  save,
  successMessage,
  onSuccess,
}: UploadingWriteOptions<Values, Result>) {
  const uploads = useFileUploads();
  const write = useWrite(
    (values: Values) =>
      uploads.saveWithFiles(files, (fileRefs) => save(values, fileRefs)),
    { form, successMessage, onSuccess, onError: (error) => !error.fields },
  );
  return {
    submit: form.handleSubmit(write.run),
    isPending: write.isPending,
    /** The last failure, unless it belongs to a field. */
    error: write.error?.fields ? null : write.error,
    uploadStatus: uploads.status,
    cancelUpload: uploads.cancel,
  };
}

export type UploadingWrite = ReturnType<typeof useUploadingWrite>;
