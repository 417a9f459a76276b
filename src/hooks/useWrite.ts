import { useRef, useState } from 'react';
import {
  get,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';

import { playHaptic, showToast } from '@/components';
import { i18n } from '@/locales/i18n';
import { toApiError, type ApiError } from '@/services/api/apiError';

import { useIsOnline } from './useIsOnline';

type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'setError'
>;

interface WriteOptions<Result, Values extends FieldValues> {
  successMessage?: string | ((result: Result) => string);
  /** Receives the server's errors for the fields that it has. */
  form?: Form<Values>;
  onSuccess?(result: Result): void;
  /** Returns true when it has shown the error itself. */
  onError?(error: ApiError): boolean | void;
}

/** Excludes a mutation's own promise, which resolves on failure too: call `unwrap()`. */
type Unwrapped<Result> = Promise<Result> & { unwrap?: never };

/** Returns true when every field error has a field in the form. */
function setFieldErrors<Values extends FieldValues>(
  form: Form<Values>,
  error: ApiError,
): boolean {
  const entries = Object.entries(error.fields ?? {});
  const formEntries = entries.filter(
    ([name]) => get(form.getValues(), name) !== undefined,
  );
  formEntries.forEach(([name, messages], index) =>
    form.setError(
      name as Path<Values>,
      { type: 'server', message: [messages].flat()[0] },
      { shouldFocus: index === 0 },
    ),
  );
  return entries.length > 0 && formEntries.length === entries.length;
}

/** Runs a write one call at a time, and tells the user its result. */
export function useWrite<
  Args extends unknown[],
  Result,
  Values extends FieldValues = FieldValues,
>(
  write: (...args: Args) => Unwrapped<Result>,
  options: WriteOptions<Result, Values> = {},
) {
  const isOffline = !useIsOnline();
  // A second tap can arrive before `isPending` has been rendered.
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [success, setSuccess] = useState<{ result: Result } | null>(null);
  const [error, setError] = useState<ApiError | null>(null);

  function showSuccess(result: Result): void {
    const { successMessage } = options;
    if (successMessage !== undefined) {
      showToast({
        title:
          typeof successMessage === 'string'
            ? successMessage
            : successMessage(result),
      });
    }
  }

  function showError(apiError: ApiError, retry: () => void): void {
    if (apiError.kind === 'cancelled') {
      return;
    }
    setError(apiError);
    const isShown =
      options.onError?.(apiError) === true ||
      (options.form !== undefined && setFieldErrors(options.form, apiError));
    if (isShown) {
      playHaptic('error');
    } else if (apiError.kind === 'refused') {
      showToast({ tone: 'danger', title: apiError.message });
    } else {
      const action = { label: i18n.t('actions.retry'), onPress: retry };
      showToast({ tone: 'danger', title: apiError.message, action });
    }
  }

  /** Does not reject when the write fails. */
  async function run(...args: Args): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsPending(true);
    setSuccess(null);
    setError(null);
    let result: Result;
    try {
      result = await write(...args);
    } catch (cause) {
      showError(toApiError(cause), () => void run(...args));
      return;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
    setSuccess({ result });
    showSuccess(result);
    options.onSuccess?.(result);
  }

  return {
    run,
    isPending,
    isSuccess: success !== null,
    result: success?.result,
    isOffline,
    error,
  };
}
