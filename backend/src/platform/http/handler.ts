import type { ParsedInput, Route, RouteResult } from '@afterglow/core/api/route';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import { parseOrRefuse } from '../refusal';
import { PreparedJson } from './prepared-json';
import { demandAccess, type Viewer, type ViewerWithAccess } from './viewer';

type Call<R extends Route> = ParsedInput<R> & {
  viewer: ViewerWithAccess[R['access']];
  request: Request;
  /** For a status or a header; the body is whatever the handler returns. */
  response: Response;
};

type Answer<R extends Route> = RouteResult<R> | PreparedJson;

export interface RouteHandler {
  route: Route;
  serve(viewer: Viewer, request: Request, response: Response): Promise<void>;
}

const parse = (schema: z.ZodType | undefined, input: unknown) =>
  schema && parseOrRefuse(schema, input);

/** Answers a route once its access rule and input schemas have passed. */
export function handle<R extends Route>(
  route: R,
  answer: (call: Call<R>) => Answer<R> | Promise<Answer<R>>,
): RouteHandler {
  return {
    route,
    async serve(viewer, request, response) {
      demandAccess(route.access, viewer);
      const call = {
        params: parse(route.params, request.params),
        query: parse(route.query, request.query),
        body: parse(route.body, request.body ?? {}),
        viewer,
        request,
        response,
      };
      response.status(route.statuses?.[0]?.[0] ?? (route.response ? 200 : 204));
      const result = await answer(call as Call<R>);
      if (result instanceof PreparedJson) await result.send(request, response);
      else if (route.response) response.json(result);
      else if (!response.headersSent) response.end();
    },
  };
}
