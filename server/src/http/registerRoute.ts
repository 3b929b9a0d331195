import type { Request, RequestHandler, Response, Router } from 'express';
import type { z } from 'zod';

import type { SessionUser } from '../authorization/sessionUser.js';
import type { Language } from '../locales/language.js';
import { parseJsonBody } from './bodyParsers.js';
import { getRequestLanguage } from './requestLanguage.js';
import { sendJson } from './sendJson.js';

/** The contract of one endpoint, as openapi.json publishes it. */
export type Operation = {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  /** The endpoint needs no session. */
  isPublic?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON schema, or the content type of a body that the handler reads from `req`. */
  body?: z.ZodType | string;
  /** Middleware that replaces the JSON parser. */
  bodyParsers?: RequestHandler[];
  /** A JSON schema, or the content type of a body that the handler writes to `res`. Without one the status is 204. */
  response?: z.ZodType | string;
  status?: 201;
};

export type ApiRouter = { expressRouter: Router; authenticate: RequestHandler; operations: Operation[] };

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : void;

type RouteInput<Contract extends Operation> = {
  user: Contract extends { isPublic: true } ? undefined : SessionUser;
  params: Parsed<Contract['params']>;
  query: Parsed<Contract['query']>;
  body: Parsed<Contract['body']>;
  language: Language;
  req: Request;
  res: Response;
};

type RouteResult<Contract extends Operation> = Parsed<Contract['response']>;

/** Records `operation` for openapi.json, and adds a route that passes its parsed input to `handleRequest`. */
export function registerRoute<Contract extends Operation>(
  { expressRouter, authenticate, operations }: ApiRouter,
  operation: Contract,
  handleRequest: (input: RouteInput<Contract>) => RouteResult<Contract> | Promise<RouteResult<Contract>>,
): void {
  operations.push(operation);

  const { method, path, isPublic, params, query, body, response, status = 200 } = operation;
  const { bodyParsers = body ? [parseJsonBody] : [] } = operation;
  const middleware = isPublic ? bodyParsers : [authenticate, ...bodyParsers];

  expressRouter[method](path.replace(/\{(\w+)\}/g, ':$1'), ...middleware, async (req, res) => {
    const input = {
      user: req.user,
      params: params?.parse(req.params),
      query: query?.parse(req.query),
      body: typeof body === 'object' ? body.parse(req.body) : undefined,
      language: getRequestLanguage(req),
      req,
      res,
    };
    const result = await handleRequest(input as RouteInput<Contract>);

    if (!response) res.status(204).end();
    else if (typeof response === 'object') sendJson(req, res.status(status), result);
  });
}
