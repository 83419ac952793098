import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { httpClient, setApiBaseUrl } from '../src/api/client';

export const TEST_API_URL = 'http://127.0.0.1:1';

interface RecordedRequest {
  /** The method and path, e.g. `GET /maps/map-1`. */
  route: string;
  query: Record<string, unknown>;
  body: unknown;
  authorization: unknown;
}

class Failure {
  constructor(
    readonly status: number | null,
    readonly body?: object,
  ) {}
}

/** A reply that never reaches the server. */
export const networkFailure = new Failure(null);

export function createErrorReply(status: number, code: string, field?: string) {
  return new Failure(status, { code, message: code, field });
}

type Reply = object | null | ((request: RecordedRequest) => unknown);

let replies: Record<string, Reply> = {};
let requests: RecordedRequest[] = [];

/**
 * Sets the reply of each route: a body, a failure, or a function that returns either one.
 * Requests pass through the real client and its interceptors. Other routes fail as unreachable.
 *
 * @example mockApi({ 'GET /continents': { items: [] }, 'POST /maps': networkFailure })
 */
export function mockApi(routeReplies: Record<string, Reply>): void {
  Object.assign(replies, routeReplies);
}

export function getRequests(route: string): RecordedRequest[] {
  return requests.filter((request) => request.route === route);
}

async function handleRequest(config: InternalAxiosRequestConfig) {
  const request: RecordedRequest = {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    query: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    authorization: config.headers.Authorization,
  };
  requests.push(request);
  const reply = request.route in replies ? replies[request.route] : networkFailure;
  const data: unknown = typeof reply === 'function' ? await reply(request) : reply;
  const response = { config, headers: {}, statusText: '', status: 200, data };
  if (!(data instanceof Failure)) return response;
  if (data.status === null) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  throw new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, {
    ...response,
    status: data.status,
    data: data.body,
  });
}

export function resetApiMock(): void {
  replies = {};
  requests = [];
  setApiBaseUrl(TEST_API_URL);
  httpClient.defaults.adapter = handleRequest;
}
