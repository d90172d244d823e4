import type { components, paths } from './generated/schema';

export type ApiSchema<Name extends keyof components['schemas']> = components['schemas'][Name];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths] &
  string;

type Operation<Method extends HttpMethod, Path extends keyof paths> =
  paths[Path] extends Record<Method, infer Definition> ? Definition : never;

type PathOption<Definition> = Definition extends { parameters: { path: infer Values } }
  ? { path: Values }
  : { path?: never };

type QueryOption<Definition> = Definition extends { parameters: { query: infer Values } }
  ? { query: Values }
  : Definition extends { parameters: { query?: infer Values } }
    ? { query?: Values }
    : { query?: never };

type BodyOption<Definition> = Definition extends { requestBody: { content: infer Content } }
  ? { body: Content extends { 'application/json': infer Body } ? Body : FormData }
  : { body?: never };

export interface TransportOptions {
  sessionToken?: string;
  signal?: AbortSignal;
  timeoutMs?: number;
}

export type RequestOptions<Method extends HttpMethod, Path extends keyof paths> = PathOption<
  Operation<Method, Path>
> &
  QueryOption<Operation<Method, Path>> &
  BodyOption<Operation<Method, Path>> &
  TransportOptions;

export type ResponseBody<Method extends HttpMethod, Path extends keyof paths> =
  Operation<Method, Path> extends { responses: infer Responses }
    ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends {
        content: { 'application/json': infer Body };
      }
      ? Body
      : undefined
    : never;

/** The server's API, typed from its OpenAPI file. */
export interface Api {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  /** Rejects with an ApiError unless the response is 2xx. */
  request<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    options: RequestOptions<Method, Path>,
  ): Promise<ResponseBody<Method, Path>>;
}
