import { useState } from 'react';

import { useWrite } from './useWrite';

interface ConfirmedWriteOptions<Result> {
  successMessage?: string | ((result: Result) => string);
  onSuccess?(result: Result): void;
}

/** A write behind a ConfirmationSheet, which takes `sheetProps` and closes when the write succeeds. */
export function useConfirmedWrite<Result>(
  write: Parameters<typeof useWrite<[], Result>>[0],
  { successMessage, onSuccess }: ConfirmedWriteOptions<Result> = {},
) {
  const [isOpen, setIsOpen] = useState(false);
  const { run, isPending, isSuccess } = useWrite(write, {
    successMessage,
    onSuccess: (result) => {
      setIsOpen(false);
      onSuccess?.(result);
    },
  });
  return {
    isSuccess,
    openSheet: () => setIsOpen(true),
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      onConfirm: () => void run(),
      isLoading: isPending,
      requiresConnection: true,
    },
  };
}
