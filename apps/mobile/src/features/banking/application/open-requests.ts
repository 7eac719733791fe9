import { type TopupRequest, topupRequest } from '@prepaid-tag/contract/banking';
import { requestId } from '@prepaid-tag/contract/fields';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { isRefusal } from '@/core/api/failure';
import { queryClient } from '@/core/api/query-client';
import { type StoredValue, storedValue } from '@/core/storage/stored-value';
import { refreshAccount } from '@/features/account/application/account-store';
import { postRefundRequest, postTopup } from '../infrastructure/banking-calls';

// A request that moves money is stored before it is sent, and sent again as it was until the server gives a
// definite answer. It outlives a restart and a sign-out, so a lost reply can never become a second debit.

const OPEN_TOPUP_KEY = ['open-topup'];

function openTopup(accountId: string): StoredValue<TopupRequest> {
  return storedValue(AsyncStorage, `open-topup:${accountId}`, topupRequest);
}

function openRefund(accountId: string): StoredValue<string> {
  return storedValue(AsyncStorage, `open-refund:${accountId}`, requestId);
}

async function sendUntilAnswered<Request>(
  open: StoredValue<Request>,
  fresh: Request,
  send: (request: Request) => Promise<Transaction>,
): Promise<Transaction> {
  const request = (await open.read()) ?? fresh;
  await open.write(request);
  try {
    const transaction = await send(request);
    await open.clear();
    await refreshAccount();
    return transaction;
  } catch (error) {
    // Being told to slow down says nothing about an earlier try.
    if (isRefusal(error) && !isRefusal(error, 'too_many_attempts')) await open.clear();
    void refreshAccount();
    throw error;
  }
}

export async function topUp(accountId: string, amountCents: number): Promise<Transaction> {
  try {
    return await sendUntilAnswered(openTopup(accountId), { requestId: randomUUID(), amountCents }, postTopup);
  } finally {
    queryClient.setQueryData(OPEN_TOPUP_KEY, await openTopup(accountId).read());
  }
}

/** The top-up that was left without an answer. One that is still in flight is not reported. */
export function useOpenTopup(accountId: string): TopupRequest | null {
  const queryFn = (): Promise<TopupRequest | null> => openTopup(accountId).read();
  return useQuery({ queryKey: OPEN_TOPUP_KEY, queryFn, staleTime: 'static' }).data ?? null;
}

export function requestRefund(accountId: string): Promise<Transaction> {
  return sendUntilAnswered(openRefund(accountId), randomUUID(), postRefundRequest);
}

export async function forgetOpenRequests(accountId: string): Promise<void> {
  await Promise.all([openTopup(accountId).clear(), openRefund(accountId).clear()]);
}
