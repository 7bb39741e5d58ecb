import type { z } from 'zod';

export const API_PREFIX = '/api/v1';

/**
 * Who may call a route: anyone; any signed-in user; a signed-in user whose subscription is active;
 * or the holder of the operator key.
 */
export type Access = 'public' | 'user' | 'subscriber' | 'operator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `API_PREFIX`, with `{name}` for each of `params`. */
  path: string;
  summary: string;
  /** `subscriber` when left out. */
  access?: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** A route with neither `reply` nor `download` answers 204. */
  reply?: z.ZodType;
  /** The media type of a request body that is a file, not JSON. */
  upload?: string;
  /** The media type of a reply that is a file, not JSON. */
  download?: string;
}

export function route<const R extends Route>(definition: R): R {
  return definition;
}

type Part = 'params' | 'query' | 'body';

/** What a caller passes. */
export type RouteInput<R extends Route> = { [P in keyof R & Part]: z.input<R[P]> };

/** What a handler receives, with defaults filled in. */
export type ParsedInput<R extends Route> = { [P in keyof R & Part]: z.output<R[P]> };

export type RouteReply<R extends Route> = R extends { reply: z.ZodType }
  ? z.output<R['reply']>
  : undefined;

export function routePath({ path }: Route, params: Record<string, unknown> = {}): string {
  const fill = (_: string, name: string): string => encodeURIComponent(String(params[name]));
  return API_PREFIX + path.replace(/\{(\w+)\}/g, fill);
}
