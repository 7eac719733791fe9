import type { Account } from '@prepaid-tag/contract/accounts';
import { MAX_PAGE_ROWS } from '@prepaid-tag/contract/limits';
import type { Tag } from '@prepaid-tag/contract/tags';
import { create } from 'zustand';
import { failedAs } from '@/core/api/failure';
import { queryClient } from '@/core/api/query-client';
import { currentToken, onSessionEnd } from '@/core/auth/session-store';
import { copyStorage } from '@/core/storage/sign-in-storage';
import { storedValue } from '@/core/storage/stored-value';
import { getTransactions } from '@/features/transactions/infrastructure/transaction-calls';
import { type Activity, keepingLaterTags, type Snapshot, snapshot, withTag } from '../domain/snapshot';
import { getAccount } from '../infrastructure/account-calls';

const STORED_TRANSACTIONS = 30;

interface AccountState {
  snapshot: Snapshot | null;
  /** How the latest read went. */
  reach: 'reached' | 'unreachable' | 'faulty';
  /** What the device says. It can be wrong, as with a server on the same computer, so `reach` has the last word. */
  hasNetwork: boolean;
}

export const useAccountStore = create<AccountState>(() => ({
  snapshot: null,
  reach: 'reached',
  hasNetwork: true,
}));

export const storedSnapshot = storedValue(copyStorage, 'snapshot', snapshot);

// Reads are numbered as they start. One that started before the news that we hold is dropped.
let readsStarted = 0;
let newsAsOfRead = 0;

function dropReadsInFlight(): void {
  newsAsOfRead = readsStarted;
}

function keep(next: Snapshot): void {
  useAccountStore.setState({ snapshot: next });
  // The copy is a convenience: a full disk must not stop the app from showing what it has just read.
  storedSnapshot.write(next).catch(() => undefined);
}

export function heldAccount(): Account | undefined {
  return useAccountStore.getState().snapshot?.account;
}

export function acceptAccount(account: Account, activity: Activity | null): void {
  keep({ account: keepingLaterTags(heldAccount(), account), activity, readAt: new Date().toISOString() });
}

/** Takes the server's answer to a write, which is newer than any read in flight. */
function acceptWrite(change: (held: Account) => Account): void {
  const held = useAccountStore.getState().snapshot;
  if (!held) return;
  dropReadsInFlight();
  keep({ ...held, account: change(held.account) });
  void refreshAccount();
}

export function acceptTag(tag: Tag): void {
  acceptWrite((held) => withTag(held, tag));
}

export function acceptMandate(mandateId: string | null): void {
  acceptWrite((held) => ({ ...held, mandateId }));
}

async function getActivity(): Promise<Activity> {
  const [recent, pending] = await Promise.all([
    getTransactions({ limit: STORED_TRANSACTIONS }),
    getTransactions({ status: 'pending', limit: MAX_PAGE_ROWS }),
  ]);
  return { recent: recent.items, pending: pending.items };
}

/** Never throws: how it went is left in `reach`. */
export async function refreshAccount(): Promise<void> {
  if (currentToken() === null) return;
  const read = ++readsStarted;
  const [account, activity] = await Promise.allSettled([getAccount(), getActivity()]);
  if (read <= newsAsOfRead) return;

  if (account.status === 'rejected') {
    useAccountStore.setState({ reach: failedAs(account.reason, 'no_answer') ? 'unreachable' : 'faulty' });
    return;
  }
  newsAsOfRead = read;
  // Tags must stay current, and blockable, even while transactions cannot be read.
  const complete = activity.status === 'fulfilled';
  const heldActivity = useAccountStore.getState().snapshot?.activity ?? null;
  acceptAccount(account.value, complete ? activity.value : heldActivity);
  useAccountStore.setState({ reach: complete ? 'reached' : 'faulty' });
}

/** The account, and every list that is on screen. */
export async function refreshEverything(): Promise<void> {
  await Promise.all([refreshAccount(), queryClient.invalidateQueries()]);
}

export function noteNetwork(hasNetwork: boolean): void {
  if (hasNetwork === useAccountStore.getState().hasNetwork) return;
  dropReadsInFlight();
  useAccountStore.setState(hasNetwork ? { hasNetwork } : { hasNetwork, reach: 'unreachable' });
  void refreshAccount();
}

export function useOffline(): boolean {
  return useAccountStore(({ reach }) => reach === 'unreachable');
}

/** False where the connection is merely in doubt, so that a block is still tried. */
export function isCertainlyOffline(): boolean {
  const { hasNetwork, reach } = useAccountStore.getState();
  return !hasNetwork && reach === 'unreachable';
}

onSessionEnd(() => {
  dropReadsInFlight();
  useAccountStore.setState(useAccountStore.getInitialState());
  void storedSnapshot.clear();
});
