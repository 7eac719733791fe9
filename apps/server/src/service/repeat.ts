import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { isDatabaseAway } from '../database/errors';

/** Runs a job for as long as the server is up, one round at a time. A round that resolves to true has more to do. */
export function repeatWhileUp(
  app: FastifyInstance,
  pauseMs: number,
  round: () => Promise<boolean | void>,
): void {
  const closing = new AbortController();
  let running: Promise<void> | undefined;

  async function run(): Promise<void> {
    let hasMore: boolean | void = false;
    while (await setTimeout(hasMore ? 0 : pauseMs, true, { signal: closing.signal }).catch(() => false)) {
      hasMore = await round().catch((error: unknown) => {
        if (!isDatabaseAway(error)) app.log.error({ err: error }, 'background job failed');
      });
    }
  }

  app.addHook('onListen', async () => void (running ??= run()));
  app.addHook('preClose', async () => {
    closing.abort();
    await running;
  });
}
