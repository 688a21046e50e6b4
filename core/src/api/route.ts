import type { z } from 'zod';
import type { RefusalCode } from './refusals';

/**
 * Who may call a route.
 * - `household`: a viewer who is signed in, or signed out on their home network.
 * - `decoders`: the same, in a household on the equipment that Afterglow serves.
 * - `account`: a viewer who is signed in.
 */
export type Access = 'anyone' | 'household' | 'decoders' | 'account';

/** One HTTP call. The backend, the app and the OpenAPI page all read this one description. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'delete';
  /** With parameters in braces: `/channels/{id}/stream`. */
  path: string;
  summary: string;
  access: Access;
  /** For the calls that get and end tokens, which a stale bearer token must not block. */
  ignoresToken?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route without one answers 204. */
  response?: z.ZodType;
  /** Success statuses other than 200, the usual one first, with their meanings. */
  statuses?: readonly (readonly [status: number, meaning: string])[];
  refusals?: readonly RefusalCode[];
}

export const defineRoute = <const R extends Route>(route: R) => route;

type InputPart = 'params' | 'query' | 'body';

export type SentInput<R extends Route> = { [Part in InputPart & keyof R]: z.input<R[Part]> };

export type ParsedInput<R extends Route> = { [Part in InputPart & keyof R]: z.output<R[Part]> };

export type RouteResult<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

export function fillPath(path: string, valueOf: (parameter: string) => string): string {
  return path.replace(/\{(\w+)\}/g, (_match, parameter: string) => valueOf(parameter));
}
