import { request as httpRequest } from 'node:http';
import { request as httpsRequest } from 'node:https';
import { buffer } from 'node:stream/consumers';
import type { Problem } from '@prepaid-tag/contract/problems';
import { StartRefusal } from '../refusal';
import { publicUrlOf, type Settings } from '../service/settings';
import { readSecret } from '../service/data-directory';

/** A command that could not do its work. It is shown as one line. */
export class CommandFailure extends StartRefusal {}

/** The running server's `/operator` calls. */
export class OperatorApi {
  readonly #url: string;

  constructor(private readonly settings: Settings) {
    this.#url = publicUrlOf(settings);
  }

  async json<T>(method: string, path: string, body?: object): Promise<T> {
    const answer = (await this.bytes(method, path, body)).toString();
    return (answer === '' ? undefined : JSON.parse(answer)) as T;
  }

  /** A Buffer is sent as CSV, and any other body as JSON. */
  async bytes(method: string, path: string, body?: object): Promise<Buffer> {
    const { status, isProblem, isPage, content } = await this.#send(method, path, body);
    if (status < 300 && !isPage) return content;
    if (status === 401) {
      throw new CommandFailure(
        `The server at ${this.#url} refuses this operator token. Check OPERATOR_TOKEN, DATA_DIR and --demo.`,
      );
    }
    if (!isProblem) throw new CommandFailure(`${this.#url} answered ${status}, and not as Prepaid Tag does.`);
    throw new CommandFailure((JSON.parse(content.toString()) as Problem).detail);
  }

  #token(): string {
    const { operatorToken, dataDir, mode } = this.settings;
    const token = operatorToken ?? readSecret(dataDir, 'operator-token');
    if (token) return token;
    const hint = mode === 'real' ? ', or add --demo for the demo' : '';
    throw new CommandFailure(
      `No server has run in ${dataDir}. Start it, set OPERATOR_TOKEN or DATA_DIR${hint}.`,
    );
  }

  // Not fetch, which gives up on an answer after five minutes: an audit of large books can take longer.
  #send(method: string, path: string, body?: object): Promise<Answer> {
    const isFile = Buffer.isBuffer(body);
    const headers = {
      authorization: `Bearer ${this.#token()}`,
      'content-type': isFile ? 'text/csv' : 'application/json',
    };
    const request = this.#url.startsWith('https:') ? httpsRequest : httpRequest;
    return new Promise((resolve, reject) => {
      const fail = ({ code }: NodeJS.ErrnoException): void => reject(this.#unanswered(code));
      request(`${this.#url}/operator${path}`, { method, headers, agent: false }, (response) => {
        const type = response.headers['content-type'] ?? '';
        const answer = {
          status: response.statusCode ?? 0,
          isProblem: type.includes('problem+json'),
          isPage: type.includes('html'),
        };
        buffer(response).then((content) => resolve({ ...answer, content }), fail);
      })
        .on('error', fail)
        .end(isFile ? body : JSON.stringify(body));
    });
  }

  #unanswered(code?: string): CommandFailure {
    return new CommandFailure(
      code === 'ECONNREFUSED'
        ? `The server is not running at ${this.#url}. Start it, or set PORT or PUBLIC_URL.`
        : `No answer from ${this.#url} (${code}). A change may still have been made: look before repeating it.`,
    );
  }
}

interface Answer {
  status: number;
  isProblem: boolean;
  isPage: boolean;
  content: Buffer;
}
