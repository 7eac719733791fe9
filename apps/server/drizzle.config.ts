import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: 'apps/server/src/database/schema',
  out: 'apps/server/migrations',
});
