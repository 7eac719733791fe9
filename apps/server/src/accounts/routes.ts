import { account, deviceRegistration } from '@prepaid-tag/contract/accounts';
import { NO_CONTENT, type Routes } from '../http/site';
import { readAccount, registerDevice } from './account';
import { deleteAccount } from './deletion';

export const accountRoutes: Routes = async (app, { site: { context } }) => {
  app.get(
    '/account',
    { schema: { summary: 'Balance, points and tags', response: { 200: account } } },
    ({ holder }) => readAccount(context, holder.accountId),
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account. It needs a zero balance and no pending top-up',
        response: NO_CONTENT,
      },
    },
    async ({ holder }, reply) => {
      await deleteAccount(context, holder.accountId);
      return reply.code(204).send();
    },
  );

  app.put(
    '/devices',
    { schema: { summary: 'Register this phone', body: deviceRegistration, response: NO_CONTENT } },
    async ({ holder, body }, reply) => {
      await registerDevice(context, holder.accountId, body);
      return reply.code(204).send();
    },
  );
};
