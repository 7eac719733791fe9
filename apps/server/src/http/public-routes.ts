import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import swaggerUi from '@fastify/swagger-ui';
import { WEB_REDIRECT_PATH } from '@prepaid-tag/contract/accounts';
import { z } from 'zod';
import { FONTS_DIR, PAGES_DIR, WEB_APP_DIR } from '../paths';
import { isLoopback } from '../service/settings';
import { sendPage } from './pages';
import { QUICK_ANSWER, type Routes } from './site';

const health = z.object({ status: z.literal('ok') });

export const publicRoutes: Routes = async (app, { site }) => {
  app.get(
    '/health',
    {
      ...QUICK_ANSWER,
      schema: { tags: ['Open'], summary: '200 once the database answers', response: { 200: health } },
    },
    async () => {
      await site.context.database.queries.execute('select 1');
      return { status: 'ok' } as const;
    },
  );

  app.get('/openapi.json', async () => app.swagger());
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    uiConfig: { layout: 'BaseLayout' },
    theme: { title: 'Prepaid Tag API' },
  });

  await app.register(staticFiles, { root: FONTS_DIR, prefix: '/pages/fonts/', decorateReply: false });
  await app.register(staticFiles, {
    root: join(PAGES_DIR, 'public'),
    prefix: '/pages/',
    decorateReply: false,
  });
  await app.register(staticFiles, {
    root: WEB_APP_DIR,
    index: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const path of ['/', WEB_REDIRECT_PATH]) {
    app.get(path, (request, reply) => {
      // Sign-in returns to PUBLIC_URL only, so the app must not start at another name for this machine.
      const { hostname } = new URL(site.publicUrl);
      if (request.hostname !== hostname && isLoopback(request.hostname) && isLoopback(hostname)) {
        return reply.redirect(site.publicUrl);
      }
      if (existsSync(join(WEB_APP_DIR, 'index.html'))) return reply.sendFile('index.html');
      const text = 'Run "npm run build:web" in the checkout, then reload. The API works without it.';
      return sendPage(reply.code(404), 'message', { title: 'The web app is not built', text });
    });
  }
};
