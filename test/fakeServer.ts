import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
/** Such as `POST /shifts/:id/claim`. */
export type Route = `${Method} /${string}`;

export interface FakeRequest<Body = Record<string, unknown>> {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: Body;
  token: string | undefined;
}

type Handler<Body> = (request: FakeRequest<Body>) => unknown;

/** What a handler returns for anything other than a 200. */
class Failure {
  constructor(
    readonly axiosCode: string,
    readonly response?: { status: number; data: object },
  ) {}
}

export function refuse(
  status: number,
  code: string,
  message: string,
  fields?: Record<string, string>,
): Failure {
  const data = { code, message, fields };
  return new Failure(AxiosError.ERR_BAD_RESPONSE, { status, data });
}

export const timeOut = () => new Failure(AxiosError.ETIMEDOUT);
export const dropConnection = () => new Failure(AxiosError.ERR_NETWORK);

/** Returns the path parameters, or null when the request is for another route. */
function matchRoute(route: Route, { method, path }: FakeRequest) {
  const pattern = new RegExp(`^${route.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`);
  const match = pattern.exec(`${method} ${path}`);
  return match && { ...match.groups };
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '',
    params: {},
    query: JSON.parse(JSON.stringify(config.params ?? {})),
    body:
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  };
}

/** An axios adapter with routes that a test sets. An unknown route answers 404. */
export function createFakeServer() {
  const handlers = new Map<Route, Handler<never>>();
  const requests: FakeRequest[] = [];
  let isReachable = true;

  function handleRequest(request: FakeRequest): unknown {
    requests.push(request);
    // The route that was added last wins.
    for (const [route, handler] of [...handlers].reverse()) {
      const params = matchRoute(route, request);
      if (params) {
        request.params = params;
        return handler(request as FakeRequest<never>);
      }
    }
    return refuse(404, 'not_found', 'We couldn’t find that.');
  }

  const adapter: AxiosAdapter = async (config) => {
    const result = isReachable
      ? await handleRequest(parseRequest(config))
      : dropConnection();
    const response = { statusText: '', headers: {}, config };
    if (result instanceof Failure) {
      const errorResponse: AxiosResponse | undefined = result.response && {
        ...response,
        ...result.response,
      };
      const { axiosCode } = result;
      throw new AxiosError(axiosCode, axiosCode, config, null, errorResponse);
    }
    return { ...response, status: 200, data: JSON.stringify(result) ?? '' };
  };

  return {
    adapter,
    /** `reply` is a response body, a failure, or a function that returns either. */
    on<Body = Record<string, unknown>>(
      route: Route,
      reply: Handler<Body> | object | null,
    ) {
      handlers.delete(route);
      handlers.set(
        route,
        typeof reply === 'function' ? (reply as Handler<Body>) : () => reply,
      );
    },
    hasRoute: (route: Route) => handlers.has(route),
    getRequests: (route: Route) =>
      requests.filter((request) => matchRoute(route, request)),
    setReachable(nextIsReachable: boolean) {
      isReachable = nextIsReachable;
    },
  };
}

export type FakeServer = ReturnType<typeof createFakeServer>;
