import {
  issuedTerminal,
  newTerminal,
  newVendor,
  terminalList,
  vendor,
  vendorEdit,
  vendorList,
} from '@prepaid-tag/contract/vendors';
import { z } from 'zod';
import { BY_ID, NO_CONTENT, type Routes } from '../http/site';
import { issueTerminal, listTerminals, revokeTerminal } from './terminals';
import { addVendor, editVendor, listParticipating, listVendors } from './vendors';

export const vendorListRoutes: Routes = async (app, { site: { context } }) => {
  app.get(
    '/vendors',
    { schema: { summary: 'Participating vendors', response: { 200: vendorList } } },
    async () => ({
      items: await listParticipating(context.database.queries),
    }),
  );
};

export const vendorAdminRoutes: Routes = async (app, { site }) => {
  const { database } = site.context;

  app.get(
    '/vendors',
    { schema: { summary: 'All vendors', response: { 200: z.object({ items: z.array(vendor) }) } } },
    async () => ({ items: await listVendors(database.queries) }),
  );

  app.post(
    '/vendors',
    { schema: { summary: 'Add a participating vendor', body: newVendor, response: { 201: vendor } } },
    async ({ body }, reply) => reply.code(201).send(await addVendor(database, body)),
  );

  app.patch(
    '/vendors/:id',
    { schema: { summary: 'Change a vendor', params: BY_ID, body: vendorEdit, response: { 200: vendor } } },
    ({ params, body }) => editVendor(database, params.id, body),
  );

  app.post(
    '/vendors/:id/terminals',
    {
      schema: {
        summary: 'Add a terminal',
        params: BY_ID,
        body: newTerminal,
        response: { 201: issuedTerminal },
      },
    },
    async ({ params, body }, reply) =>
      reply.code(201).send(await issueTerminal(database, params.id, body.name)),
  );

  app.get(
    '/terminals',
    { schema: { summary: 'All terminals, revoked ones included', response: { 200: terminalList } } },
    async () => ({ items: await listTerminals(database.queries) }),
  );

  app.delete(
    '/terminals/:id',
    { schema: { summary: "Revoke a terminal's key, at once", params: BY_ID, response: NO_CONTENT } },
    async ({ params }, reply) => {
      await revokeTerminal(database, params.id);
      return reply.code(204).send();
    },
  );
};
