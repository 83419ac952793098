import type { AxiosRequestConfig } from 'axios';

import { httpClient } from './client';
import type { paths } from './schema';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths of the OpenAPI document that accept method `M`. */
type PathWithMethod<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];

type Operation<M extends Method, P extends keyof paths> =
  paths[P] extends Record<M, infer O> ? O : never;

type ParameterOptions<O> = O extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<O> = O extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Json } ? Json : FormData | Blob }
  : { body?: never };

type TransportOptions = Pick<
  AxiosRequestConfig,
  'signal' | 'timeout' | 'headers' | 'responseType' | 'onUploadProgress'
>;

type RequestOptions<O> = ParameterOptions<O> & BodyOptions<O> & TransportOptions;

type ReplyBody<Reply> = Reply extends { content: infer Content } ? Content[keyof Content] : void;

type SuccessBody<O> = O extends { responses: infer Responses }
  ? ReplyBody<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

/** The body of a successful reply, e.g. `ApiReply<'get', '/continents'>`. */
export type ApiReply<M extends Method, P extends PathWithMethod<M>> = SuccessBody<Operation<M, P>>;

interface UntypedOptions extends TransportOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
}

/**
 * Sends a request whose path, parameters, body and reply are checked against the OpenAPI document.
 * Rejects with an `ApiError`.
 *
 * @example requestApi('get', '/maps/{id}', { path: { id }, query: { shareToken }, signal })
 */
export async function requestApi<M extends Method, P extends PathWithMethod<M>>(
  method: M,
  pathTemplate: P,
  ...[options]: object extends RequestOptions<Operation<M, P>>
    ? [options?: RequestOptions<Operation<M, P>>]
    : [options: RequestOptions<Operation<M, P>>]
): Promise<ApiReply<M, P>> {
  const { path = {}, query, body, ...transportOptions } = (options ?? {}) as UntypedOptions;
  const url = String(pathTemplate).replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(String(path[name])),
  );
  const response = await httpClient.request<ApiReply<M, P>>({
    ...transportOptions,
    method,
    url,
    params: query,
    data: body,
  });
  return response.data;
}
