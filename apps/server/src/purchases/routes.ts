import {
  purchaseAnswer,
  purchaseRequest,
  reversalAnswer,
  reversalRequest,
  salesPage,
  salesQuery,
  vendorRefundAnswer,
  vendorRefundRequest,
} from '@prepaid-tag/contract/terminal';
import { bearerToken, documentedFor } from '../http/guards';
import { QUICK_ANSWER, type Routes } from '../http/site';
import { hashToken } from '../keyring';
import { Refusal } from '../refusal';
import { vendorIdForKey } from '../vendors/terminals';
import { runBatch } from './batch';
import { PurchaseQueue } from './queue';
import { refundPurchase } from './refunds';
import { reverseRequest } from './reversals';
import { listSales } from './sales';

export const authorizeRoutes: Routes = async (app, { site: { context } }) => {
  const queue = new PurchaseQueue((batch) => runBatch(context, batch), context.database.driver.purchaseLanes);

  // The batch checks the key, at no extra round trip. A malformed request never gets there, so check it here.
  app.setErrorHandler(async (error, request) => {
    if (error instanceof Refusal && error.reason === 'invalid_request') {
      await vendorIdForKey(context.database.queries, bearerToken(request));
    }
    throw error;
  });

  app.post(
    '/authorize',
    {
      schema: {
        ...documentedFor('Terminal'),
        summary: 'Approve or decline a purchase. Resend the same requestId until it is answered',
        body: purchaseRequest,
        response: { 200: purchaseAnswer },
      },
      serializerCompiler: () => JSON.stringify,
    },
    (request) => queue.authorize({ ...request.body, keyHash: hashToken(bearerToken(request)) }),
  );
};

export const afterSaleRoutes: Routes = async (app, { site: { context } }) => {
  app.post(
    '/reversals',
    {
      ...QUICK_ANSWER,
      schema: {
        summary: 'Make sure that a request moves no money, after giving up on its answer',
        body: reversalRequest,
        response: { 200: reversalAnswer },
      },
    },
    async ({ vendorId, body: { requestId } }) => {
      await reverseRequest(context, vendorId, requestId);
      return { requestId, status: 'reversed' } as const;
    },
  );

  app.post(
    '/refunds',
    {
      ...QUICK_ANSWER,
      schema: {
        summary: 'Refund a purchase, whole or in part',
        body: vendorRefundRequest,
        response: { 200: vendorRefundAnswer },
      },
    },
    ({ vendorId, body }) => refundPurchase(context, vendorId, body),
  );

  app.get(
    '/sales',
    {
      schema: {
        summary: "This vendor's sales and refunds, today by default",
        querystring: salesQuery,
        response: { 200: salesPage },
      },
    },
    ({ vendorId, query }) => listSales(context, vendorId, query),
  );
};
