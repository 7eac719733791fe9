import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { TestProject } from 'vitest/node';
import { POSTGRES_URL } from './databases';

/** Making an embedded database takes seconds, so each test file starts from a copy of this one. */
export default async function setup(project: TestProject) {
  if (POSTGRES_URL) return;
  const directory = mkdtempSync(join(tmpdir(), 'prepaid-tag-'));
  const database = await PGlite.create();
  const path = join(directory, 'template.tar');
  writeFileSync(path, new Uint8Array(await (await database.dumpDataDir('none')).arrayBuffer()));
  await database.close();
  project.provide('templatePath', path);
  return () => rmSync(directory, { recursive: true });
}
