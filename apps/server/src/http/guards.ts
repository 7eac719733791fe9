import type { FastifyRequest } from 'fastify';
import { isSameSecret } from '../keyring';
import { Refusal } from '../refusal';
import { holderOf, type Holder } from '../sign-in/sessions';
import { vendorIdForKey } from '../vendors/terminals';
import type { Routes, Site } from './site';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the holder's routes. */
    holder: Holder;
    /** Set on the terminal's routes. */
    vendorId: string;
  }
}

export type Caller = 'Holder' | 'Terminal' | 'Operator';

export function bearerToken({ headers }: FastifyRequest): string {
  const token = /^bearer +([!-~]+)$/i.exec(headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('unauthorized');
  return token;
}

const GUARDS: Record<Caller, (site: Site, request: FastifyRequest) => Promise<void>> = {
  async Holder({ context }, request) {
    request.holder = await holderOf(context, bearerToken(request));
  },
  async Terminal({ context }, request) {
    request.vendorId = await vendorIdForKey(context.database.queries, bearerToken(request));
  },
  async Operator({ operatorToken }, request) {
    if (!isSameSecret(bearerToken(request), operatorToken)) throw new Refusal('unauthorized');
  },
};

export function documentedFor(caller: Caller): { tags: string[]; security: Record<string, []>[] } {
  return { tags: [caller], security: [{ [caller]: [] }] };
}

/** Puts routes behind one kind of token, which is checked before the body is read. */
export function guarded(caller: Caller, subjects: Routes[]): Routes {
  return async (app, { site }) => {
    app.addHook('onRoute', (route) => void (route.schema = { ...route.schema, ...documentedFor(caller) }));
    app.addHook('onRequest', (request) => GUARDS[caller](site, request));
    for (const routes of subjects) await app.register(routes, { site });
  };
}
