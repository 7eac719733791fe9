import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context';
import type { Settings } from '../service/settings';
import type { Identity } from '../sign-in/identity';

/** What routes are handed. */
export interface Site {
  context: Context;
  identity: Identity;
  settings: Settings;
  operatorToken: string;
  /** Without a trailing slash. Where the system picks the port, it is right only once the server listens. */
  publicUrl: string;
}

export type Routes = FastifyPluginAsyncZod<{ site: Site }>;

export const NO_CONTENT = { 204: z.undefined().describe('Done') };
export const BY_ID = z.object({ id: z.string() });

/** A terminal hears within 2 seconds that the database is away. The work may still finish, so it resends. */
export const QUICK_ANSWER = { handlerTimeout: 1800 };
