import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set TEST_DATABASE_URL to run the tests on that PostgreSQL. Each gets a database of its own there. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(url: string, text: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client.query(text).finally(() => client.end());
}

export async function createPostgresDatabase(serverUrl = POSTGRES_URL!) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  await runSql(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { url, drop: () => runSql(serverUrl, `drop database ${name} with (force)`) };
}
