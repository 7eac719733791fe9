import { useEffect } from 'react';
import { queryClient } from '@/core/api/query-client';
import { isInBackground, onResume } from '@/core/device/foreground';
import { watchNetwork } from '@/core/device/network';
import { endOfSydneyDay } from '../domain/sydney-day';
import { noteNetwork, refreshAccount, useAccountStore } from './account-store';

// Transactions announce themselves. A change made on another phone, or the end of a PIN lock, does not.
const POLL_MS = 20_000;
const RETRY_MS = 4_000;
const CLOCK_SKEW_MS = 1_000;
const LONGEST_DAY_MS = 25 * 3_600_000;

/** Keeps the account current for as long as a holder is signed in. */
export function useAccountSync(): void {
  const reached = useAccountStore(({ reach }) => reach === 'reached');
  const localDay = useAccountStore(({ snapshot }) => snapshot?.account.localDay);

  useEffect(() => void refreshAccount(), []);
  useEffect(() => watchNetwork(noteNetwork), []);
  useEffect(() => onResume(() => void refreshAccount()), []);
  useEffect(() => reloadListsOnNews(), []);

  useEffect(() => {
    const poll = setInterval(
      () => {
        if (!isInBackground()) void refreshAccount();
      },
      reached ? POLL_MS : RETRY_MS,
    );
    return () => clearInterval(poll);
  }, [reached]);

  useEffect(() => {
    const untilMidnightMs = localDay ? endOfSydneyDay(localDay).getTime() - Date.now() : 0;
    if (untilMidnightMs <= 0 || untilMidnightMs > LONGEST_DAY_MS) return;
    const midnight = setTimeout(() => void refreshAccount(), untilMidnightMs + CLOCK_SKEW_MS);
    return () => clearTimeout(midnight);
  }, [localDay]);
}

function reloadListsOnNews(): () => void {
  return useAccountStore.subscribe((now, before) => {
    const reconnected = now.reach === 'reached' && before.reach !== 'reached';
    const moved =
      now.snapshot?.account.lastEventId !== before.snapshot?.account.lastEventId ||
      now.snapshot?.activity?.recent[0]?.id !== before.snapshot?.activity?.recent[0]?.id;
    if (now.snapshot && (reconnected || moved)) void queryClient.invalidateQueries();
  });
}
