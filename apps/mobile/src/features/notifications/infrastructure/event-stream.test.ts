import { fetch } from 'expo/fetch';
import { beginSession, currentToken } from '@/core/auth/session-store';
import { eventText, type ScriptedServer, scriptServer } from '../../../../test/scripted-server';
import { type EventStream, followEvents } from './event-stream';

let server: ScriptedServer;
let stream: EventStream;
let delivered: number[];

beforeEach(async () => {
  server = scriptServer();
  delivered = [];
  beginSession('token');
  stream = followEvents(4, ({ eventId }) => delivered.push(eventId));
  await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => stream.close());

test('an event cut off by a broken connection is delivered once, from the next', async () => {
  server.streams[0].write(eventText(5) + eventText(6).slice(0, 40));
  server.streams[0].end();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(server.streams[1].lastEventId).toBe('5');

  server.streams[1].write(eventText(6).slice(0, 40));
  server.streams[1].write(eventText(6).slice(40));
  await jest.advanceTimersByTimeAsync(0);
  expect(delivered).toEqual([5, 6]);
});

test('heartbeats keep a connection, and silence replaces it', async () => {
  for (let beats = 0; beats < 4; beats++) {
    await jest.advanceTimersByTimeAsync(15_000);
    server.streams[0].write(':\n\n');
  }
  expect(server.streams).toHaveLength(1);

  await jest.advanceTimersByTimeAsync(40_000);
  expect(server.streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test('it backs off while the server is away, and stops when it is closed', async () => {
  jest.mocked(fetch).mockClear().mockRejectedValue(new Error('Network Error'));
  server.streams[0].end();
  await jest.advanceTimersByTimeAsync(1_000 + 2_000 + 4_000);
  expect(fetch).toHaveBeenCalledTimes(3);

  stream.close();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(fetch).toHaveBeenCalledTimes(3);
});

test('a 401 ends the sign-in', async () => {
  jest.mocked(fetch).mockResolvedValue({ ok: false, status: 401 } as any);
  stream.reconnect();
  await jest.advanceTimersByTimeAsync(0);

  expect(currentToken()).toBeNull();
});
