import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { settleDueItems } from '../banking/settlement';
import type { Context } from '../context';
import { Database } from '../database/database';
import { addSamples } from '../demo/samples';
import { buildApp } from '../http/app';
import type { Site } from '../http/site';
import { Keyring } from '../keyring';
import { StartRefusal } from '../refusal';
import { sweepExpired } from '../sign-in/codes';
import { Identity } from '../sign-in/identity';
import { prepareDatabase } from './installation';
import { repeatWhileUp } from './repeat';
import { publicUrlOf, type Settings } from './settings';
import type { Storage } from './storage';

const SIMULATED_BANK_DELAY_MS = 2000;
const SIMULATED_BANK_POLL_MS = 100;
const UPKEEP_MS = 60_000;
const SHUTDOWN_GRACE_MS = 10_000;

export interface Service {
  site: Site;
  /** Finishes what is in flight, then closes the database. */
  stop(): Promise<void>;
}

/** The one server behind `serve`, the demo and the fake. They differ only in the parts handed in. */
export async function startService(
  settings: Settings,
  { driver, secretKey, operatorToken }: Storage,
  logStream: { write(line: string): void } = process.stderr,
): Promise<Service> {
  const isSimulated = settings.mode !== 'real';
  const context: Context = {
    database: new Database(driver),
    keyring: new Keyring(secretKey),
    clock: { stoppedAt: null },
    bank: { simulation: isSimulated ? { outcome: 'confirmed', delayMs: SIMULATED_BANK_DELAY_MS } : null },
  };
  try {
    await prepareDatabase(context, settings.mode);
    if (settings.mode === 'demo') await addSamples(context);

    const site: Site = { context, identity: new Identity(context), settings, operatorToken, publicUrl: '' };
    const app = await buildApp(site, logStream);
    if (isSimulated) repeatWhileUp(app, SIMULATED_BANK_POLL_MS, () => settleDueItems(context));
    repeatWhileUp(app, UPKEEP_MS, async () => {
      await sweepExpired(context);
      await driver.maintain?.(context.database);
    });
    site.publicUrl = publicUrlOf({ ...settings, port: await listen(app, settings) });
    return { site, stop: () => drain(app).finally(() => driver.close()) };
  } catch (error) {
    await driver.close();
    throw error;
  }
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<number> {
  await app.ready();
  await app.listen({ host, port, backlog: 4096 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new StartRefusal(
      code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or set PORT.`
        : `Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`,
    );
  });
  return (app.server.address() as AddressInfo).port;
}

async function drain(app: FastifyInstance): Promise<void> {
  // A kept-alive connection that was busy when closing began would otherwise stay open until it timed out.
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}
