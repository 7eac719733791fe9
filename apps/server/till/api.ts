import type { Problem } from '@prepaid-tag/contract/problems';

const TIMEOUT_MS = 3000;
const PAUSE_MS = 1000;
const NOT_AN_ANSWER = [408, 429];

export type Answer<T> = { body: T; problem?: undefined } | { body?: undefined; problem: Problem };

/** Calls the server with one terminal's key. */
export class TerminalApi {
  constructor(private readonly key: string) {}

  /** Null where nothing definite came back: the server may or may not have done the work. */
  async ask<T>(path: string, body?: object): Promise<Answer<T> | null> {
    try {
      const response = await fetch(path, {
        method: body ? 'POST' : 'GET',
        headers: { authorization: `Bearer ${this.key}`, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (response.status >= 500 || NOT_AN_ANSWER.includes(response.status)) return null;
      const content: unknown = await response.json();
      return response.ok ? { body: content as T } : { problem: content as Problem };
    } catch {
      return null;
    }
  }

  /** Sends the same request again, up to a number of times. */
  async askAgain<T>(tries: number, path: string, body?: object): Promise<Answer<T> | null> {
    const answer = await this.ask<T>(path, body);
    if (answer || tries === 1) return answer;
    await pause();
    return this.askAgain(tries - 1, path, body);
  }

  async insist<T>(path: string, body?: object): Promise<Answer<T>> {
    for (;;) {
      const answer = await this.ask<T>(path, body);
      if (answer) return answer;
      await pause();
    }
  }
}

const pause = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
