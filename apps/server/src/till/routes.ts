import { formatTagCode } from '@prepaid-tag/contract/tag-identity';
import { vendor } from '@prepaid-tag/contract/vendors';
import { SAMPLE_TAGS, sampleTerminals } from '../demo/samples';
import { sendPage } from '../http/pages';
import type { Routes } from '../http/site';
import { readVendor } from '../vendors/vendors';
import { tillScript } from './script';

export const tillPageRoutes: Routes = async (app, { site: { settings, context } }) => {
  const samples = settings.mode === 'demo' && {
    terminals: sampleTerminals(context.keyring),
    tags: SAMPLE_TAGS.map(({ uid, code }) => ({ uid, code: formatTagCode(code) })),
  };
  app.get('/terminal', (_request, reply) => sendPage(reply, 'terminal', { samples }));
  app.get('/terminal.js', async (_request, reply) =>
    reply.type('text/javascript; charset=utf-8').send(await tillScript()),
  );
};

export const ownVendorRoutes: Routes = async (app, { site: { context } }) => {
  app.get(
    '/vendor',
    {
      schema: {
        summary: 'The vendor that this key belongs to',
        response: { 200: vendor.omit({ terminalIds: true }) },
      },
    },
    ({ vendorId }) => readVendor(context.database.queries, vendorId),
  );
};
