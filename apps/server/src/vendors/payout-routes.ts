import { dayRange } from '@prepaid-tag/contract/fields';
import { payout, payoutRequest, statement } from '@prepaid-tag/contract/payouts';
import { BY_ID, type Routes } from '../http/site';
import { recordPayout } from './payouts';
import { readStatement } from './statement';

export const payoutRoutes: Routes = async (app, { site: { context } }) => {
  app.get(
    '/vendors/:id/statement',
    {
      schema: {
        summary: 'Sales, refunds, payouts and what is owed',
        params: BY_ID,
        querystring: dayRange,
        response: { 200: statement },
      },
    },
    ({ params, query }) => readStatement(context.database, params.id, query),
  );

  app.post(
    '/vendors/:id/payouts',
    {
      schema: {
        summary: 'Record a payment to a vendor. A repeat gets the same one',
        params: BY_ID,
        body: payoutRequest,
        response: { 201: payout },
      },
    },
    async ({ params, body }, reply) => reply.code(201).send(await recordPayout(context, params.id, body)),
  );
};
