import type { Client } from '../test/client';
import { SECRETS, spawnServer } from '../test/server-process';

export const IS_LONG = Boolean(process.env.PROOF_LONG);

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const atOnce = <T>(count: number, act: (index: number) => Promise<T>) =>
  Promise.all(times(count, act));

export function tally(outcomes: string[]) {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

/** Server processes on one database. */
export async function startFleet(size: number, settings: Record<string, string>) {
  const start = () => spawnServer(['serve'], { ...SECRETS, ...settings });
  const servers = await atOnce(size, start);
  return {
    get operator() {
      return servers[0].operator;
    },
    /** The same caller, speaking to the server whose turn it is. */
    via: <T extends Client>(turn: number, client: T): T =>
      Object.assign(Object.create(client), { url: servers[turn % size].url }),
    async crashAndRestart(turn: number) {
      await servers[turn % size].stop('SIGKILL');
      servers[turn % size] = await start();
    },
    stop: () => Promise.all(servers.map((server) => server.stop('SIGKILL'))),
  };
}

export type Fleet = Awaited<ReturnType<typeof startFleet>>;
