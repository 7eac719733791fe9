import { bankEvent, mandate, mandateSetup, refundRequest, topupRequest } from '@prepaid-tag/contract/banking';
import { transaction } from '@prepaid-tag/contract/transactions';
import { NO_CONTENT, type Routes } from '../http/site';
import { cancelMandate, readMandate, replaceMandate } from './mandates';
import { requestBalanceRefund, requestTopup } from './requests';
import { settle } from './settlement';

export const bankingRoutes: Routes = async (app, { site: { context } }) => {
  app.put(
    '/mandate',
    {
      schema: {
        summary: 'Set up or replace the bank debit mandate',
        body: mandateSetup,
        response: { 200: mandate },
      },
    },
    ({ holder, body }) => replaceMandate(context, holder.accountId, body),
  );

  app.get(
    '/mandate',
    { schema: { summary: 'The mandate, or 404', response: { 200: mandate } } },
    ({ holder }) => readMandate(context, holder.accountId),
  );

  app.delete(
    '/mandate',
    { schema: { summary: 'Cancel the mandate', response: NO_CONTENT } },
    async ({ holder }, reply) => {
      await cancelMandate(context, holder.accountId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/topups',
    {
      schema: {
        summary: 'Top up. A repeat gets the same one',
        body: topupRequest,
        response: { 201: transaction },
      },
    },
    async ({ holder, body }, reply) =>
      reply.code(201).send(await requestTopup(context, holder.accountId, body)),
  );

  app.post(
    '/account/refund-request',
    {
      schema: {
        summary: 'Ask for the whole balance back',
        body: refundRequest,
        response: { 201: transaction },
      },
    },
    async ({ holder, body }, reply) =>
      reply.code(201).send(await requestBalanceRefund(context, holder.accountId, body.requestId)),
  );
};

export const bankEventRoutes: Routes = async (app, { site: { context } }) => {
  app.post(
    '/bank-events',
    {
      schema: {
        summary: "Report the bank's word on a top-up or refund request",
        body: bankEvent,
        response: { 200: transaction },
      },
    },
    ({ body }) => settle(context, body.transactionId, body.outcome),
  );
};
