import { type ChildProcess, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { ROOT } from '../../scripts/checkout.js';

const FIRST_PORT = Number(process.env.E2E_PORT ?? 4100);
const PORTS_PER_WORKER = 10;
const START_MS = 90_000;

interface Fault {
  method: string;
  path: string;
  /** Until the faults are cleared, by default: a browser itself resends a request whose connection was dropped. */
  times?: number;
  delayMs?: number;
  status?: number;
  dropResponse?: boolean;
}

async function freePort(worker: number): Promise<number> {
  for (let port = FIRST_PORT + worker * PORTS_PER_WORKER; ; port++) {
    const probe = createServer().listen(port, '127.0.0.1');
    const free = await once(probe, 'listening').then(Boolean, () => false);
    await new Promise((closed) => probe.close(closed));
    if (free) return port;
  }
}

/** `prepaid-tag fake` in a process of its own, with its controls. */
export class FakeServer {
  private constructor(
    readonly url: string,
    readonly operatorToken: string,
    private readonly child: ChildProcess,
  ) {}

  static async start(worker: number): Promise<FakeServer> {
    const port = await freePort(worker);
    const url = `http://127.0.0.1:${port}`;
    const operatorToken = randomBytes(24).toString('hex');
    const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/cli/main.ts', 'fake'], {
      cwd: ROOT,
      env: { PATH: process.env.PATH, PORT: String(port), OPERATOR_TOKEN: operatorToken },
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    let log = '';
    child.stderr.on('data', (chunk) => (log += chunk));
    const deadline = Date.now() + START_MS;
    while (!(await fetch(`${url}/health`).catch(() => null))?.ok) {
      if (child.exitCode !== null || Date.now() > deadline) {
        child.kill('SIGKILL');
        throw new Error(`The fake server did not start.\n${log}`);
      }
      await setTimeout(200);
    }
    return new FakeServer(url, operatorToken, child);
  }

  async stop(): Promise<void> {
    if (this.child.kill('SIGKILL')) await once(this.child, 'exit');
  }

  /** Gives the answer's JSON, and throws on a refusal. A string body is sent as CSV. */
  async call(method: string, path: string, token: string | null, body?: object | string): Promise<any> {
    const headers = new Headers(token ? { authorization: `Bearer ${token}` } : {});
    if (body) headers.set('content-type', typeof body === 'string' ? 'text/csv' : 'application/json');
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    const response = await fetch(this.url + path, { method, headers, body: text });
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }

  asOperator(method: string, path: string, body?: object | string): Promise<any> {
    return this.call(method, `/operator${path}`, this.operatorToken, body);
  }

  settle(transactionId: string, outcome: 'confirmed' | 'failed' | 'returned'): Promise<void> {
    return this.asOperator('POST', '/bank-events', { transactionId, outcome });
  }

  stopClockAt(now: Date | null): Promise<void> {
    return this.call('PUT', '/fake/clock', null, { now });
  }

  addFault(fault: Fault): Promise<void> {
    return this.call('POST', '/fake/faults', null, { times: 1_000, ...fault });
  }

  clearFaults(): Promise<void> {
    return this.call('DELETE', '/fake/faults', null);
  }

  /** The real clock, no faults, and a bank that waits to be told. */
  async reset(): Promise<void> {
    await this.stopClockAt(null);
    await this.clearFaults();
    await this.call('PUT', '/fake/bank', null, { outcome: 'manual', delayMs: 0 });
  }
}
