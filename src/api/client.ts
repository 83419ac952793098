import axios from 'axios';

import { convertToApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface Credentials {
  token: string;
  /** Called when the server answers 401 to a request that carried `token`. */
  onRejected?: () => void;
}

let credentials: Credentials | null = null;

export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });

httpClient.interceptors.request.use(
  (config) => {
    if (credentials) config.headers.Authorization ??= `Bearer ${credentials.token}`;
    return config;
  },
  null,
  // Binds the token at call time, so a request never goes out under the next account's token.
  { synchronous: true },
);

httpClient.interceptors.response.use(null, (error: unknown) => {
  if (
    axios.isAxiosError(error) &&
    error.response?.status === 401 &&
    credentials &&
    error.config?.headers.Authorization === `Bearer ${credentials.token}`
  ) {
    credentials.onRejected?.();
  }
  throw convertToApiError(error);
});

export function setApiBaseUrl(baseUrl: string): void {
  httpClient.defaults.baseURL = baseUrl;
}

/** Returns the absolute URL of a server path such as `/flags/PT`. */
export function getApiUrl(path: string): string {
  return httpClient.getUri({ url: path });
}

/** Sets the bearer token of all later requests; null makes them guest requests. */
export function setApiCredentials(nextCredentials: Credentials | null): void {
  credentials = nextCredentials;
}
