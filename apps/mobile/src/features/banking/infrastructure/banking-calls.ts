import { type Mandate, mandate, type MandateSetup, type TopupRequest } from '@prepaid-tag/contract/banking';
import { type Transaction, transaction } from '@prepaid-tag/contract/transactions';
import { z } from 'zod';
import { callServer } from '@/core/api/client';

export function getMandate(): Promise<Mandate> {
  return callServer(mandate, { url: '/mandate' });
}

export function putMandate(data: MandateSetup): Promise<Mandate> {
  return callServer(mandate, { method: 'PUT', url: '/mandate', data });
}

export async function deleteMandate(): Promise<void> {
  await callServer(z.unknown(), { method: 'DELETE', url: '/mandate' });
}

export function postTopup(data: TopupRequest): Promise<Transaction> {
  return callServer(transaction, { method: 'POST', url: '/topups', data });
}

export function postRefundRequest(requestId: string): Promise<Transaction> {
  return callServer(transaction, { method: 'POST', url: '/account/refund-request', data: { requestId } });
}
