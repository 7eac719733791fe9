import { isContention } from './errors';

const ATTEMPTS = 4;

/** For work whose insert may lose a race: it is rolled back, and the next attempt sees the winner's row. */
export async function decideAgainOnConflict<T>(work: () => Promise<T>): Promise<T> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await work();
    } catch (error) {
      if (!isContention(error) || attempt === ATTEMPTS) throw error;
    }
  }
}
