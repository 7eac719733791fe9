import fc from 'fast-check';
import { expect, test } from 'vitest';
import { serverForTests } from '../../test/server';
import { OUTCOMES, STEPS } from './steps';
import { World } from './world';

const { SIMULATION_OPERATIONS = '2000', SIMULATION_SEED = '1' } = process.env;
const operations = Number(SIMULATION_OPERATIONS);
const seed = Number(SIMULATION_SEED);
const OPERATIONS_PER_RUN = 2000;

const server = await serverForTests();
const reached = new Set<string>();
const unreached = () => OUTCOMES.filter((outcome) => !reached.has(outcome));

/** The server's order within a burst varies, so a run goes on for a while where an outcome is still missing. */
const isDone = ({ operations }: World) => operations >= OPERATIONS_PER_RUN * (unreached().length > 0 ? 5 : 1);

async function simulate(numbers: Iterator<number>) {
  const world = new World(server, (bound) => numbers.next().value % bound, reached);
  const taken: string[] = [];
  await world.open();
  try {
    while (!isDone(world)) {
      const { name, run } = world.pick(STEPS);
      taken.push(name);
      await run(world);
    }
    for (const account of world.holders.keys()) {
      await world.compareAccount(account);
      await world.compareEvents(account);
    }
  } catch (cause) {
    throw new Error(`Step ${taken.length}, the last of: ${taken.slice(-8).join(', ')}`, { cause });
  }
}

test(
  `the server agrees with the model over ${operations} operations (SIMULATION_SEED=${seed})`,
  { timeout: 120_000 + operations * 50 },
  async () => {
    // A run changes the database, and each try at shrinking it would cost a whole run.
    const { failed, numRuns, errorInstance } = await fc.check(
      fc.asyncProperty(fc.infiniteStream(fc.nat()), simulate),
      {
        seed,
        numRuns: Math.ceil(operations / OPERATIONS_PER_RUN),
        unbiased: true,
        endOnFailure: true,
      },
    );
    if (failed) throw new Error(`SIMULATION_SEED=${seed} failed in run ${numRuns}`, { cause: errorInstance });
    expect(await server.operator.audit()).toEqual({ ok: true, problems: [] });
    expect(unreached()).toEqual([]);
  },
);
