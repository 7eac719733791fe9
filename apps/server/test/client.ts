import { createHash, randomBytes } from 'node:crypto';
import { Agent, request } from 'node:http';
import { createParser } from 'eventsource-parser';

export const PASSWORD = 'correct horse battery';

export interface Answer {
  status: number;
  headers: Record<string, any>;
  body: any;
}

const agent = new Agent({ keepAlive: true, timeout: 30_000 });

/** One HTTP call. Objects go as JSON, URLSearchParams as a form, and strings and buffers as they are. */
export function call(url: string, method: string, body?: unknown, extraHeaders: Record<string, string> = {}) {
  const isForm = body instanceof URLSearchParams;
  const payload = isForm
    ? String(body)
    : typeof body === 'string' || Buffer.isBuffer(body)
      ? body
      : JSON.stringify(body);
  const type = isForm ? 'application/x-www-form-urlencoded' : 'application/json';
  const headers = { ...(body === undefined ? {} : { 'content-type': type }), ...extraHeaders };
  return new Promise<Answer>((resolve, reject) => {
    request(url, { method, headers, agent }, (response) => {
      response.toArray().then((chunks) => {
        const text = Buffer.concat(chunks).toString();
        const isJson = response.headers['content-type']?.includes('json');
        resolve({
          status: response.statusCode!,
          headers: response.headers,
          body: isJson ? JSON.parse(text) : text,
        });
      }, reject);
    })
      .on('error', reject)
      .end(payload);
  });
}

/** Calls one server with one bearer token. */
export class Client {
  constructor(
    public url: string,
    readonly token?: string,
  ) {}

  send(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    return call(this.url + path, method, body, {
      ...(this.token && { authorization: `Bearer ${this.token}` }),
      ...headers,
    });
  }

  /** The body of a call that must succeed. */
  async ok(method: string, path: string, body?: unknown, headers?: Record<string, string>) {
    const answer = await this.send(method, path, body, headers);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  }

  /** Follows the event stream. `events` fills as they arrive. */
  async listen(lastEventId?: number, onEvent?: (event: { id: number; transaction: any }) => void) {
    const events: { id: number; transaction: any }[] = [];
    const headers = {
      authorization: `Bearer ${this.token}`,
      ...(lastEventId !== undefined && { 'last-event-id': lastEventId }),
    };
    const parser = createParser({
      onEvent({ id, event, data }) {
        if (event !== 'transaction') return;
        events.push({ id: Number(id), transaction: JSON.parse(data) });
        onEvent?.(events.at(-1)!);
      },
    });
    const outgoing = request(`${this.url}/events`, { headers, agent: false });
    const ended = new Promise<void>((resolve) => outgoing.on('close', resolve));
    await new Promise<void>((resolve, reject) => {
      outgoing.on('error', reject).end();
      outgoing.on('response', (response) => {
        response.setEncoding('utf8').on('data', parser.feed).on('error', reject);
        if (response.statusCode === 200) resolve();
        else reject(new Error(`GET /events: ${response.statusCode}`));
      });
    });
    return { events, ended, close: () => void outgoing.destroy() };
  }
}

/** Posts the hosted form, as a browser sent by the app would. */
export async function submitForm(
  url: string,
  page: 'sign-in' | 'sign-up',
  email: string,
  password = PASSWORD,
) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = authorizationQuery(codeVerifier);
  const answer = await call(`${url}/${page}?${query}`, 'POST', new URLSearchParams({ email, password }));
  const code = answer.status === 303 ? new URL(answer.headers.location).searchParams.get('code') : null;
  return { ...answer, code, codeVerifier };
}

export function authorizationQuery(codeVerifier: string, overrides: Record<string, string> = {}) {
  return new URLSearchParams({
    redirect_uri: 'prepaidtag://signed-in',
    state: 'some state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...overrides,
  });
}

export async function signIn(url: string, page: 'sign-in' | 'sign-up', email: string, password = PASSWORD) {
  const { status, code, codeVerifier } = await submitForm(url, page, email, password);
  if (!code) throw new Error(`POST /${page}: ${status}`);
  return new Client(url).ok('POST', '/session', { code, codeVerifier });
}
