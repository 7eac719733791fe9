import { HEARTBEAT_SECONDS } from '@prepaid-tag/contract/limits';
import { z } from 'zod';
import type { Routes } from '../http/site';
import { repeatWhileUp } from '../service/repeat';
import { EventFeed, type Listener } from './feed';

const POLL_MS = 75;

const resumption = z.looseObject({
  'last-event-id': z
    .string()
    .regex(/^\d{0,15}$/, 'Must be the id of an event, or 0 for all')
    .optional(),
});

export const eventRoutes: Routes = async (app, { site: { context } }) => {
  const feed = new EventFeed(context.database.queries);
  repeatWhileUp(app, POLL_MS, () => feed.poll());
  app.addHook('preClose', async () => feed.listeners.forEach((listener) => listener.end()));

  app.get(
    '/events',
    {
      exposeHeadRoute: false,
      schema: {
        summary:
          'Server-sent events: one "transaction" for each result. Without Last-Event-ID, new ones only',
        headers: resumption,
        response: { 200: { content: { 'text/event-stream': { schema: z.string() } } } },
      },
    },
    async ({ holder, headers }, reply) => {
      const lastSeen = headers['last-event-id'];
      const lastEventId = await feed.startingPoint(holder.accountId, lastSeen ? Number(lastSeen) : undefined);

      const stream = reply.hijack().raw;
      if (stream.destroyed) return;
      stream.writeHead(200, {
        'content-type': 'text/event-stream',
        'cache-control': 'no-store',
        'x-accel-buffering': 'no',
      });
      stream.write(': open\n\n');
      const heartbeat = setInterval(() => stream.write(': still here\n\n'), HEARTBEAT_SECONDS * 1000);

      const listener: Listener = {
        ...holder,
        lastEventId,
        isReady: () => !stream.writableNeedDrain,
        send: (id, transaction) =>
          stream.write(`id: ${id}\nevent: transaction\ndata: ${JSON.stringify(transaction)}\n\n`),
        end() {
          clearInterval(heartbeat);
          feed.listeners.delete(listener);
          stream.end();
        },
      };
      feed.listeners.add(listener);
      stream.on('close', () => listener.end());
    },
  );
};
