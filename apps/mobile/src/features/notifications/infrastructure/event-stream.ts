import { HEARTBEAT_SECONDS } from '@prepaid-tag/contract/limits';
import { transaction } from '@prepaid-tag/contract/transactions';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';
import { currentToken, rejectToken } from '@/core/auth/session-store';
import { SERVER_URL } from '@/core/config/server-address';
import type { TransactionMessage } from '../domain/notifier';

const SILENCE_MS = 2.5 * HEARTBEAT_SECONDS * 1_000;
const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 15_000;

export interface EventStream {
  /** For when the connection may have died unnoticed, as it does while a phone sleeps. */
  reconnect(): void;
  close(): void;
}

/** Delivers each event after `afterEventId` once and in order, reconnecting until it is closed. */
export function followEvents(
  afterEventId: number,
  deliver: (message: TransactionMessage) => void,
): EventStream {
  let lastEventId = afterEventId;
  let retryMs = FIRST_RETRY_MS;
  let connection: AbortController | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function close(): void {
    clearTimeout(timer);
    connection?.abort();
  }

  function reconnectIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(reconnect, delayMs);
  }

  function reconnect(): void {
    close();
    connection = new AbortController();
    const { signal } = connection;
    const retry = (): void => {
      if (signal.aborted) return;
      reconnectIn(retryMs);
      retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
    };
    reconnectIn(SILENCE_MS);
    read(signal).then(retry, retry);
  }

  async function read(signal: AbortSignal): Promise<void> {
    const token = currentToken();
    const response = await fetch(`${SERVER_URL}/events`, {
      headers: {
        Authorization: `Bearer ${token}`,
        Accept: 'text/event-stream',
        'Cache-Control': 'no-cache',
        'Last-Event-ID': String(lastEventId),
      },
      signal,
    });
    if (response.status === 401) rejectToken(token);
    if (!response.ok || !response.body) return;
    retryMs = FIRST_RETRY_MS;

    const parser = createParser({
      onEvent({ event, id, data }) {
        if (event !== 'transaction' || Number(id) <= lastEventId) return;
        lastEventId = Number(id);
        deliver({ eventId: lastEventId, transaction: transaction.parse(JSON.parse(data)) });
      },
    });
    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
      reconnectIn(SILENCE_MS);
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
  }

  reconnect();
  return { reconnect, close };
}
