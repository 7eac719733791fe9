import { type Account, account } from '@prepaid-tag/contract/accounts';
import { z } from 'zod';
import { callServer } from '@/core/api/client';

export function getAccount(): Promise<Account> {
  return callServer(account, { url: '/account' });
}

export async function deleteAccount(): Promise<void> {
  await callServer(z.unknown(), { method: 'DELETE', url: '/account' });
}
