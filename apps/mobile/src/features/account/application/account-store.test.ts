import { beginSession, currentToken, endSession } from '@/core/auth/session-store';
import { ACCOUNT, BLUE_BAND } from '../../../../test/samples';
import { refusal, type ScriptedServer, scriptServer } from '../../../../test/scripted-server';
import { acceptTag, heldAccount, refreshAccount, storedSnapshot, useAccountStore } from './account-store';

let server: ScriptedServer;

beforeEach(async () => {
  server = scriptServer();
  beginSession('token');
  await refreshAccount();
});

/** Starts a read whose answer arrives only when the returned function is called. Later reads never answer. */
async function startSlowRead(): Promise<(reply: object) => Promise<void>> {
  let answer: (reply: object) => void;
  server.routes['GET /account'] = () => new Promise((resolve) => (answer ??= resolve));
  const read = refreshAccount();
  await jest.advanceTimersByTimeAsync(0);
  return (reply) => (answer(reply), read);
}

test('a read that started before a write cannot undo it', async () => {
  const finish = await startSlowRead();
  acceptTag({ ...BLUE_BAND, dailyLimitCents: 500 });
  await finish({ data: ACCOUNT });

  expect(heldAccount()?.tags).toMatchObject([{ dailyLimitCents: 500 }]);
});

test('a write’s late answer cannot undo a newer status', () => {
  acceptTag({ ...BLUE_BAND, status: 'blocked', version: 3 });
  acceptTag({ ...BLUE_BAND, status: 'active', version: 2 });

  expect(heldAccount()?.tags).toMatchObject([{ status: 'blocked' }]);
});

test('a read that arrives after signing out stores nothing', async () => {
  const finish = await startSlowRead();
  endSession(null);
  await finish({ data: ACCOUNT });

  expect([heldAccount(), await storedSnapshot.read()]).toEqual([undefined, null]);
});

test('a late 401 for an earlier sign-in leaves the new one alone', async () => {
  const finish = await startSlowRead();
  endSession(null);
  beginSession('newer token');
  await finish(refusal('unauthorized'));

  expect(currentToken()).toBe('newer token');
});

test('tags stay current while transactions cannot be read', async () => {
  server.routes['GET /transactions'] = () => refusal('internal_error');
  server.routes['GET /account'] = () => ({ data: { ...ACCOUNT, tags: [] } });
  await refreshAccount();

  expect(useAccountStore.getState()).toMatchObject({ reach: 'faulty', snapshot: { account: { tags: [] } } });
});

test('a captive portal’s page is not taken for an account', async () => {
  server.routes['GET /account'] = () => ({ data: '<html>Join this Wi-Fi</html>' });
  await refreshAccount();

  expect(useAccountStore.getState()).toMatchObject({ reach: 'faulty', snapshot: { account: ACCOUNT } });
});
