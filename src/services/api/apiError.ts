import { AxiosError, isAxiosError, isCancel } from 'axios';

import { i18n } from '@/locales/i18n';

export type ApiErrorKind =
  /** A 4xx response. It is never retried automatically. */
  | 'refused'
  /** A 5xx response, or a failure inside the app. */
  | 'server'
  | 'timeout'
  | 'network'
  | 'cancelled';

/** A plain object, so that it can be stored in Redux. */
export interface ApiError {
  kind: ApiErrorKind;
  /** Text for the user. */
  message: string;
  status?: number;
  code?: string;
  fields?: Record<string, string | string[]>;
}

type ErrorBody = Partial<Pick<ApiError, 'code' | 'message' | 'fields'>>;

export function createApiError(kind: ApiErrorKind): ApiError {
  return { kind, message: i18n.t(`diagnostics:requestErrors.${kind}`) };
}

function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'kind' in error &&
    'message' in error
  );
}

export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (isCancel(error)) {
    return createApiError('cancelled');
  }
  if (!isAxiosError<ErrorBody | null>(error)) {
    return createApiError('server');
  }
  if (!error.response) {
    const isTimeout = error.code === AxiosError.ETIMEDOUT;
    return createApiError(isTimeout ? 'timeout' : 'network');
  }

  const { status, data } = error.response;
  // A proxy's error page has no `message`.
  const fallback = createApiError(status < 500 ? 'refused' : 'server');
  return {
    kind: fallback.kind,
    message: data?.message ?? fallback.message,
    status,
    code: data?.code,
    fields: data?.fields,
  };
}

export function getErrorMessage(error: unknown): string {
  return toApiError(error).message;
}
