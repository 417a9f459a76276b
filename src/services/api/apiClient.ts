import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Dependencies } from '@/device';
import { Emitter } from '@/services/emitter';
import type { SessionTokenStore } from '@/services/session/sessionTokenStore';

import { createApiError, toApiError, type ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  signal?: AbortSignal;
}

export interface UploadRequest extends Omit<ApiRequest, 'method' | 'body'> {
  body: FormData;
  onProgress(fraction: number): void;
}

export function createHttpClient({
  apiUrl,
  network,
}: Pick<Dependencies, 'apiUrl' | 'network'>): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    // The session token must never be sent to another host.
    allowAbsoluteUrls: false,
    adapter: network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // Serializes an array as `status=a&status=b`.
    paramsSerializer: { indexes: null },
  });
}

/** Sends authenticated requests. Every method rejects with an `ApiError`. */
export class ApiClient {
  readonly succeeded = new Emitter();
  readonly failed = new Emitter<[error: ApiError, method: string]>();
  /** Emits when the server rejects the current session token. */
  readonly unauthorized = new Emitter<[error: ApiError]>();

  constructor(
    private readonly http: AxiosInstance,
    private readonly tokenStore: SessionTokenStore,
  ) {}

  request<Result>({ body, ...request }: ApiRequest): Promise<Result> {
    return this.send({ ...request, data: body });
  }

  /** Times out after `REQUEST_TIMEOUT_MS` without progress, however long the whole upload takes. */
  async upload<Result>(request: UploadRequest): Promise<Result> {
    const controller = new AbortController();
    const abort = () => controller.abort();
    let timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
    request.signal?.addEventListener('abort', abort);
    if (request.signal?.aborted) {
      abort();
    }

    try {
      return await this.send({
        url: request.url,
        method: 'POST',
        params: request.params,
        data: request.body,
        timeout: 0,
        signal: controller.signal,
        onUploadProgress: ({ progress }) => {
          clearTimeout(timer);
          timer = setTimeout(abort, REQUEST_TIMEOUT_MS);
          request.onProgress(progress ?? 0);
        },
      });
    } catch (error) {
      const isTimeout = controller.signal.aborted && !request.signal?.aborted;
      throw isTimeout ? createApiError('timeout') : error;
    } finally {
      clearTimeout(timer);
    }
  }

  private async send<Result>(config: AxiosRequestConfig): Promise<Result> {
    let token: string | null = null;
    try {
      // A failed read stops the request: without a token it would get a 401.
      token = await this.tokenStore.read();
      const response = await this.http.request<Result>({
        ...config,
        headers: token ? { Authorization: `Bearer ${token}` } : {},
      });
      this.succeeded.emit();
      return response.data;
    } catch (cause) {
      const error = toApiError(cause);
      this.failed.emit(error, config.method ?? 'GET');
      // A late 401 for an earlier session must not end the current one.
      if (error.status === 401 && token && this.tokenStore.isCurrent(token)) {
        this.unauthorized.emit(error);
      }
      throw error;
    }
  }
}
