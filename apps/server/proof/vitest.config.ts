import { defineConfig } from 'vitest/config';

// Races and faults need PostgreSQL's programs and whole processes, so they stand apart from `npm test`.
export default defineConfig({
  test: {
    include: ['apps/server/proof/**/*.proof.ts'],
    fileParallelism: false,
    reporters: 'verbose',
    expect: { poll: { timeout: 60_000, interval: 10 } },
    testTimeout: process.env.PROOF_LONG ? 3_600_000 : 180_000,
    hookTimeout: 180_000,
  },
});
