import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await promisify(server.close.bind(server))();
  return port;
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

/** Runs one of PostgreSQL's programs, from PG_BIN or wherever pg_config says they are. */
export async function postgresTool(name: string, args: string[]) {
  const directory =
    process.env.PG_BIN ?? execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  return (await promisify(execFile)(join(directory, name), args, { ...owner(), cwd: tmpdir() })).stdout;
}

/** A PostgreSQL of our own on loopback, in a scratch folder, with fsync on. */
export class PostgresCluster {
  readonly directory = mkdtempSync(join(tmpdir(), 'prepaid-tag-postgres-'));

  constructor(public port: number) {
    const user = owner();
    if (user) chownSync(this.directory, user.uid, user.gid);
  }

  static async create(settings: Record<string, string | number> = {}) {
    const cluster = new PostgresCluster(await freePort());
    await postgresTool('initdb', [
      '-D',
      cluster.directory,
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-sync',
    ]);
    cluster.configure({
      listen_addresses: '127.0.0.1',
      unix_socket_directories: '',
      max_connections: 200,
      ...settings,
    });
    await cluster.start();
    return cluster;
  }

  get url() {
    return `postgres://postgres@127.0.0.1:${this.port}/postgres`;
  }

  configure(settings: Record<string, string | number>) {
    const lines = Object.entries(settings).map(([name, value]) => `${name} = '${value}'\n`);
    appendFileSync(join(this.directory, 'postgresql.conf'), lines.join(''));
  }

  control(...args: string[]) {
    return postgresTool('pg_ctl', ['-D', this.directory, '-l', join(this.directory, 'log'), '-w', ...args]);
  }

  start() {
    return this.control('-o', `-p ${this.port}`, 'start');
  }

  async remove() {
    // It may be down already, where a test killed it.
    await this.control('-m', 'immediate', 'stop').catch(() => {});
    rmSync(this.directory, { recursive: true, force: true });
  }
}
