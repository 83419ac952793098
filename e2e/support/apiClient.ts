export interface ApiClientOptions {
  apiUrl: string;
  /** A session token. Without one, requests are a guest's. */
  token?: string;
}

/** Calls the server directly, to arrange and to inspect state without the app. */
export class ApiClient {
  constructor(readonly options: ApiClientOptions) {}

  /** Returns the response whatever its status. A `body` other than `FormData` is sent as JSON. */
  send(method: string, path: string, body?: unknown): Promise<Response> {
    const { apiUrl, token } = this.options;
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(apiUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  /** Returns the parsed reply, and throws unless the status is 2xx. */
  async request<Reply>(method: string, path: string, body?: unknown): Promise<Reply> {
    const response = await this.send(method, path, body);
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return (text ? JSON.parse(text) : undefined) as Reply;
  }

  get<Reply>(path: string): Promise<Reply> {
    return this.request('GET', path);
  }

  post<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.request('POST', path, body);
  }

  put<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.request('PUT', path, body);
  }

  patch<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.request('PATCH', path, body);
  }

  delete<Reply>(path: string, body?: unknown): Promise<Reply> {
    return this.request('DELETE', path, body);
  }
}
