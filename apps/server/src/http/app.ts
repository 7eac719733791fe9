import helmet from '@fastify/helmet';
import { MAX_JSON_BYTES } from '@prepaid-tag/contract/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { accountRoutes } from '../accounts/routes';
import { bankFileRoutes } from '../banking/operator-routes';
import { bankEventRoutes, bankingRoutes } from '../banking/routes';
import { eventRoutes } from '../events/routes';
import { addFakeControls } from '../fake/routes';
import { historyRoutes } from '../history/routes';
import { auditRoutes } from '../ledger/routes';
import { supportRoutes } from '../operator/routes';
import { afterSaleRoutes, authorizeRoutes } from '../purchases/routes';
import { Refusal } from '../refusal';
import { signInPageRoutes } from '../sign-in/page-routes';
import { resetLinkRoutes, sessionRoutes, signOutRoutes } from '../sign-in/routes';
import { stockRoutes } from '../stock/routes';
import { tagRoutes } from '../tags/routes';
import { ownVendorRoutes, tillPageRoutes } from '../till/routes';
import { payoutRoutes } from '../vendors/payout-routes';
import { vendorAdminRoutes, vendorListRoutes } from '../vendors/routes';
import { guarded } from './guards';
import { loggingOptions } from './logging';
import { describeApi } from './openapi';
import { fromZodError, sendProblem } from './problems';
import { publicRoutes } from './public-routes';
import type { Routes, Site } from './site';

const HOLDER_ROUTES = [
  signOutRoutes,
  accountRoutes,
  tagRoutes,
  vendorListRoutes,
  historyRoutes,
  bankingRoutes,
  eventRoutes,
];
const OPERATOR_ROUTES = [
  vendorAdminRoutes,
  payoutRoutes,
  stockRoutes,
  bankEventRoutes,
  bankFileRoutes,
  supportRoutes,
  resetLinkRoutes,
  auditRoutes,
];

export async function buildApp(
  site: Site,
  logStream: { write(line: string): void },
): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingOptions(site.settings.logLevel, logStream),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: site.settings.trustProxy,
    requestTimeout: 300_000,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendProblem(error, request, reply),
  });
  useContractSchemas(app);
  app.setErrorHandler(sendProblem);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such call. /docs lists them.');
  });

  if (site.settings.mode === 'fake') await addFakeControls(app, site);
  await describeApi(app);
  await app.register(authorizeRoutes, { site });
  await app.register(browserSafeRoutes, { site });
  return app;
}

/** Everything but `/authorize`, which no browser renders or caches, and which would pay for these headers. */
const browserSafeRoutes: Routes = async (app, { site }) => {
  await app.register(helmet, {
    // A sign-in form redirects to the app's scheme, a sign-in window reports to its opener, and the demo is http.
    contentSecurityPolicy: {
      directives: { formAction: null, upgradeInsecureRequests: null, imgSrc: ["'self'", 'data:', 'blob:'] },
    },
    crossOriginOpenerPolicy: false,
  });
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  await app.register(guarded('Holder', HOLDER_ROUTES), { site });
  await app.register(guarded('Terminal', [afterSaleRoutes, ownVendorRoutes]), { site });
  await app.register(guarded('Operator', OPERATOR_ROUTES), { site, prefix: '/operator' });
  for (const routes of [sessionRoutes, signInPageRoutes, tillPageRoutes, publicRoutes])
    await app.register(routes, { site });
};

function useContractSchemas(app: FastifyInstance): void {
  app.setValidatorCompiler<z.ZodType>(({ schema, httpPart }) => (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: fromZodError(result.error, httpPart) };
  });
  app.setSerializerCompiler(serializerCompiler);

  // Many clients label every request as JSON, also one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null) : parseJson(request, body, done),
  );
}
