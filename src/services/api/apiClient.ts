import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Dependencies } from '@/device';
import { Emitter } from '@/services/emitter';
import type { SessionTokenStore } from '@/services/session/sessionTokenStore';

import { toApiError, type ApiError } from './apiError';
import { REQUEST_TIMEOUT_MS, runWithStallTimeout } from './timeouts';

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

  upload<Result>(request: UploadRequest): Promise<Result> {
    return runWithStallTimeout(
      ({ signal, reportProgress }) =>
        this.send({
          url: request.url,
          method: 'POST',
          params: request.params,
          data: request.body,
          timeout: 0,
          signal,
          onUploadProgress: ({ progress }) => {
            reportProgress();
            request.onProgress(progress ?? 0);
          },
        }),
      request.signal,
    );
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
