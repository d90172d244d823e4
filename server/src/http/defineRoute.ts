import { promisify } from 'node:util';

import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import express, { type Request, type RequestHandler, type Response } from 'express';
import { z } from 'zod';

import { errorBodySchema } from './createErrorHandler';
import { HttpError } from './httpError';
import { type AuthMode, readSession, type SessionByAuthMode } from './readSession';
import type { HttpMethod, Route } from './route';

const DEFAULT_MAX_BODY_BYTES = 100_000;
const MAX_REPORTED_ISSUE_COUNT = 10;

const SECURITY_BY_AUTH_MODE: Record<AuthMode, Record<string, string[]>[]> = {
  required: [{ bearer: [] }],
  optional: [{ bearer: [] }, {}],
  none: [],
};

type RequestSchemas = { params?: z.ZodObject; query?: z.ZodObject; body?: z.ZodType };

interface RouteDefinition<Schemas, Mode> {
  method: HttpMethod;
  /** In OpenAPI syntax, such as `/plans/{id}`. */
  path: string;
  summary: string;
  auth: Mode;
  request: Schemas;
  maxBodyBytes?: number;
  /** Parses a multipart body into `request.body`, in place of the JSON parser. */
  multipartParser?: RequestHandler;
}

type HandlerInput<Schemas extends RequestSchemas, Mode extends AuthMode> = z.output<
  z.ZodObject<Schemas>
> & { session: SessionByAuthMode[Mode]; request: Request; response: Response };

/**
 * Defines a route whose handler returns the response body. The result is encoded through
 * `response`, which drops every property that the schema does not name. `z.void()` answers 204.
 */
export function defineJsonRoute<
  Schemas extends RequestSchemas,
  Mode extends AuthMode,
  ResponseSchema extends z.ZodType,
>(
  definition: RouteDefinition<Schemas, Mode> & {
    response: ResponseSchema;
    handle(input: HandlerInput<Schemas, Mode>): Promise<z.output<ResponseSchema>>;
  },
): Route {
  const hasBody = !(definition.response instanceof z.ZodVoid);
  const content = { 'application/json': { schema: definition.response } };
  return defineRawRoute<Schemas, Mode>({
    ...definition,
    responses: hasBody
      ? { 200: { description: 'Success', content } }
      : { 204: { description: 'Success' } },
    async handle(input) {
      const result = await definition.handle(input);
      if (hasBody) sendJson(input.response, z.encode(definition.response, result));
      else input.response.status(204).end();
    },
  });
}

/** Defines a route whose handler writes the response itself: an image, a page or a stream. */
export function defineRawRoute<Schemas extends RequestSchemas, Mode extends AuthMode>(
  definition: RouteDefinition<Schemas, Mode> & {
    responses: Record<number, ResponseConfig>;
    handle(input: HandlerInput<Schemas, Mode>): Promise<void> | void;
  },
): Route {
  const { method, path, summary, auth, multipartParser, maxBodyBytes } = definition;
  const { params, query, body } = definition.request;
  const requestSchema = z.compile(z.object(definition.request));
  const bodyMediaType = multipartParser ? 'multipart/form-data' : 'application/json';
  const parseBody = promisify(
    multipartParser ?? express.json({ limit: maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES }),
  );

  return {
    operation: {
      method,
      path,
      summary,
      security: SECURITY_BY_AUTH_MODE[auth],
      request: {
        params,
        query,
        body: body && { required: true, content: { [bodyMediaType]: { schema: body } } },
      },
      responses: {
        ...definition.responses,
        default: {
          description: 'Error',
          content: { 'application/json': { schema: errorBodySchema } },
        },
      },
    },
    async handleRequest(authenticate, request, response) {
      // Authentication comes first, so that an anonymous client cannot have a large body parsed.
      const session = await readSession(auth, authenticate, request);
      if (body) await parseBody(request, response);
      const input = requestSchema.safeParse({
        params: request.params,
        query: request.query,
        body: request.body,
      });
      if (!input.success) throw convertToHttpError(input.error);
      await definition.handle({ ...input.data, session, request, response });
    },
  };
}

/** Describes a successful response that is not JSON, for `responses` of a raw route. */
export function describeContent(mediaType: string, description: string): ResponseConfig {
  return { description, content: { [mediaType]: { schema: { type: 'string' } } } };
}

/** Unlike `response.json`, it computes no ETag, which a `no-store` response cannot use. */
function sendJson(response: Response, body: unknown): void {
  const json = JSON.stringify(body);
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.setHeader('Content-Length', Buffer.byteLength(json));
  response.end(json);
}

function convertToHttpError(error: z.ZodError): HttpError {
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => ({ path: issue.path.join('.'), message: issue.message }));
  const message = issues.map((issue) => `${issue.path}: ${issue.message}`).join('; ');
  return new HttpError(400, 'validation_failed', message, { details: { issues } });
}
