import type { Mandate, MandateSetup } from '@prepaid-tag/contract/banking';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { acceptMandate, refreshAccount } from '@/features/account/application/account-store';
import { deleteMandate, getMandate, putMandate } from '../infrastructure/banking-calls';

export function useMandate(mandateId: string | null): UseQueryResult<Mandate> {
  return useQuery({ queryKey: ['mandate', mandateId], queryFn: getMandate, enabled: mandateId !== null });
}

export async function setUpMandate(setup: MandateSetup): Promise<void> {
  acceptMandate((await putMandate(setup)).id);
}

export async function cancelMandate(): Promise<void> {
  try {
    await deleteMandate();
    acceptMandate(null);
  } catch (error) {
    void refreshAccount();
    throw error;
  }
}
