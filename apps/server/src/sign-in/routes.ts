import { codeExchange, session } from '@prepaid-tag/contract/accounts';
import { holderLookup, resetLink } from '@prepaid-tag/contract/operator';
import { openAccountIfNew, readAccount } from '../accounts/account';
import { NO_CONTENT, type Routes } from '../http/site';
import { redeemCode } from './codes';
import { holderOf, signOut } from './sessions';

export const sessionRoutes: Routes = async (app, { site: { context } }) => {
  app.post(
    '/session',
    {
      schema: {
        tags: ['Holder'],
        summary:
          'Trade a code from /sign-in or /sign-up for a token. The first time, this creates the account',
        body: codeExchange,
        response: { 200: session },
      },
    },
    async ({ body }) => {
      const token = await redeemCode(context, body.code, body.codeVerifier);
      const { accountId, expiresAt } = await holderOf(context, token);
      await openAccountIfNew(context, accountId);
      return { token, expiresAt: expiresAt.toISOString(), account: await readAccount(context, accountId) };
    },
  );
};

export const signOutRoutes: Routes = async (app, { site: { context } }) => {
  app.delete(
    '/session',
    { schema: { summary: 'Sign out', response: NO_CONTENT } },
    async ({ holder }, reply) => {
      await signOut(context, holder);
      return reply.code(204).send();
    },
  );
};

export const resetLinkRoutes: Routes = async (app, { site }) => {
  app.post(
    '/reset-links',
    {
      schema: {
        summary: 'Make a one-time password reset link',
        body: holderLookup,
        response: { 201: resetLink },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await site.identity.issueResetLink(body.email, site.publicUrl)),
  );
};
