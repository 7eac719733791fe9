// Installs the package in an empty folder and makes a purchase with it. With --git, from this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { existsSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { call } from './client';
import { ROOT, scratchDirectory, SECRETS, whenReady } from './server-process';

const folder = scratchDirectory();
const run = (cwd: string, program: string, ...args: string[]) =>
  execFileSync(program, args, { cwd, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

function pack() {
  run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder);
  return `./${readdirSync(folder).find((name) => name.endsWith('.tgz'))}`;
}

try {
  writeFileSync(join(folder, 'package.json'), '{ "private": true }');
  run(folder, 'npm', 'install', process.argv.includes('--git') ? `git+${pathToFileURL(ROOT)}` : pack());
  for (const tool of ['expo', 'react-native', 'tsx', 'esbuild']) {
    assert(!existsSync(join(folder, 'node_modules', tool)), `The package brings ${tool} along`);
  }
  assert.match(run(folder, 'npx', '--no', '--', 'prepaid-tag', '--help'), /serve/);

  const env = { PATH: process.env.PATH, PORT: '0', ...SECRETS };
  const server = await whenReady(
    spawn('node_modules/.bin/prepaid-tag', ['serve', '--demo'], { cwd: folder, env }),
    env,
  );
  try {
    for (const page of ['/', '/terminal']) {
      const { body } = await call(server.url + page, 'GET');
      const files = [...body.matchAll(/(?:src|href)="(\/[^"]+\.(?:js|css))"/g)].map((match) => match[1]);
      assert(
        files.some((file) => file.endsWith('.js')),
        `${page} has no script`,
      );
      for (const file of files) assert.equal((await call(server.url + file, 'GET')).status, 200, file);
    }
    const [till, holder] = [await server.operator.newTill(), await server.operator.newHolder(1000)];
    assert.equal(await till.buy(await holder.link(), 250), 'approved');
  } finally {
    await server.stop();
  }
  console.log('The installed package serves the app and approves a purchase.');
} finally {
  rmSync(folder, { recursive: true });
}
