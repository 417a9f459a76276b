import { createApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

interface Transfer {
  signal: AbortSignal;
  reportProgress(): void;
}

/** Aborts a transfer after `REQUEST_TIMEOUT_MS` without progress, however long the whole of it takes. */
export async function runWithStallTimeout<Result>(
  runTransfer: (transfer: Transfer) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
  cancelSignal?.addEventListener('abort', abort);
  if (cancelSignal?.aborted) {
    abort();
  }

  try {
    return await runTransfer({
      signal: controller.signal,
      reportProgress() {
        clearTimeout(timer);
        timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
      },
    });
  } catch (error) {
    const isTimeout = controller.signal.aborted && !cancelSignal?.aborted;
    throw isTimeout ? createApiError('timeout') : error;
  } finally {
    clearTimeout(timer);
  }
}
