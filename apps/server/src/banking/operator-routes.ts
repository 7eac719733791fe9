import {
  bankExport,
  bankFileAddress,
  bankFileList,
  exportedBankFile,
  fileConfirmation,
  openItemList,
  openItemQuery,
  referencedOutcome,
} from '@prepaid-tag/contract/bank-files';
import { transaction } from '@prepaid-tag/contract/transactions';
import type { Routes } from '../http/site';
import { confirmFile } from './file-confirmation';
import { claimForFile, fileContents, listFiles } from './files';
import { listOpenItems } from './open-items';
import { settleByReference } from './settlement';

export const bankFileRoutes: Routes = async (app, { site: { context, settings } }) => {
  app.get(
    '/bank-items',
    {
      schema: {
        summary: 'What is unsent, sent, short or owed',
        querystring: openItemQuery,
        response: { 200: openItemList },
      },
    },
    async ({ query }) => ({ items: await listOpenItems(context.database, query.state) }),
  );

  app.post(
    '/bank-outcomes',
    {
      schema: {
        summary: "Report the bank's word on an item, by its reference",
        body: referencedOutcome,
        response: { 200: transaction },
      },
    },
    ({ body }) => settleByReference(context, body.reference, body.outcome),
  );

  app.get(
    '/bank-files',
    { schema: { summary: 'All bank files, newest first', response: { 200: bankFileList } } },
    async () => ({ items: await context.database.borrow('reports', listFiles) }),
  );

  app.post(
    '/bank-files',
    {
      schema: {
        summary: 'Claim the unsent top-ups or refund requests for a new file',
        body: bankExport,
        response: { 201: exportedBankFile },
      },
    },
    async ({ body }, reply) =>
      reply.code(201).send(await claimForFile(context, body.kind, settings.originator)),
  );

  app.get(
    '/bank-files/:id',
    {
      schema: {
        summary: 'The Direct Entry (ABA) file: the same bytes every time',
        params: bankFileAddress,
        produces: ['text/plain'],
      },
    },
    ({ params }) => fileContents(context, params.id),
  );

  app.post(
    '/bank-files/:id/confirmation',
    {
      schema: {
        summary: "Confirm a file's items that are still pending",
        params: bankFileAddress,
        response: { 200: fileConfirmation },
      },
    },
    ({ params }) => confirmFile(context, params.id),
  );
};
