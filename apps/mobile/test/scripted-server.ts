import { REFUSALS, type RefusalReason } from '@prepaid-tag/contract/problems';
import type { InternalAxiosRequestConfig } from 'axios';
import { fetch } from 'expo/fetch';
import { transport } from '@/core/api/client';
import { ACCOUNT, PURCHASE } from './samples';

type Reply = { status?: number; data?: unknown };
type Route = (request: InternalAxiosRequestConfig) => Reply | Promise<Reply>;

export function refusal(reason: RefusalReason): Reply {
  const [status, detail] = REFUSALS[reason];
  return { status, data: { type: 'about:blank', title: reason, status, reason, detail } };
}

interface OpenStream {
  lastEventId: string;
  signal: AbortSignal;
  write(text: string): void;
  end(): void;
}

export function eventText(id: number, transaction: object = PURCHASE): string {
  return `id: ${id}\nevent: transaction\ndata: ${JSON.stringify(transaction)}\n\n`;
}

/** Canned answers beneath the real API client. It decides nothing: the browser tests use the real server. */
export function scriptServer() {
  const requests: InternalAxiosRequestConfig[] = [];
  const streams: OpenStream[] = [];
  const routes: Record<string, Route> = {
    'GET /account': () => ({ data: ACCOUNT }),
    'GET /transactions': ({ params }) => ({
      data: { items: params.status ? [] : [PURCHASE], nextCursor: null },
    }),
    [`GET /transactions/${PURCHASE.id}`]: () => ({ data: PURCHASE }),
    'POST /session': () => ({ data: { token: 'new-token', expiresAt: ACCOUNT.createdAt, account: ACCOUNT } }),
    'DELETE /session': () => ({ status: 204 }),
    'PUT /devices': () => ({ status: 204 }),
  };
  const nameOf = ({ method, url }: InternalAxiosRequestConfig) => `${method?.toUpperCase()} ${url}`;

  transport.defaults.adapter = async (config) => {
    requests.push(config);
    const { status = 200, data } = await routes[nameOf(config)](config);
    return { status, data, statusText: '', headers: {}, config };
  };

  jest.mocked(fetch).mockImplementation(async (_url, { headers, signal }: any) => {
    const body = new ReadableStream({
      start(controller) {
        streams.push({
          lastEventId: headers['Last-Event-ID'],
          signal,
          write: (text) => controller.enqueue(new TextEncoder().encode(text)),
          end: () => controller.close(),
        });
      },
    });
    return { ok: true, status: 200, body } as any;
  });

  const sent = (name: string) => requests.filter((request) => nameOf(request) === name);
  return { routes, streams, sent, bodies: (name: string) => sent(name).map(({ data }) => JSON.parse(data)) };
}

export type ScriptedServer = ReturnType<typeof scriptServer>;
