import { pageQuery } from '@prepaid-tag/contract/fields';
import { pointsPage } from '@prepaid-tag/contract/points';
import { transaction, transactionPage, transactionQuery } from '@prepaid-tag/contract/transactions';
import { BY_ID, type Routes } from '../http/site';
import { readPoints } from './points';
import { listTransactions, readTransaction } from './transactions';

export const historyRoutes: Routes = async (app, { site }) => {
  const { database } = site.context;

  app.get(
    '/transactions',
    {
      schema: {
        summary: 'History, newest first',
        querystring: transactionQuery,
        response: { 200: transactionPage },
      },
    },
    ({ holder, query }) => listTransactions(database.queries, holder.accountId, query),
  );

  app.get(
    '/transactions/:id',
    { schema: { summary: 'One transaction', params: BY_ID, response: { 200: transaction } } },
    ({ holder, params }) => readTransaction(database.queries, holder.accountId, params.id),
  );

  app.get(
    '/points',
    {
      schema: {
        summary: 'Points, by vendor and entry by entry',
        querystring: pageQuery,
        response: { 200: pointsPage },
      },
    },
    ({ holder, query }) => readPoints(database, holder.accountId, query),
  );
};
