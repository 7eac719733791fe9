import { topupCents, type TopupRequest } from '@prepaid-tag/contract/banking';
import { typedAmount } from '@prepaid-tag/contract/money';
import { z } from 'zod';

const typedTopup = z.object({ amountCents: typedAmount.pipe(topupCents) });

/** While a top-up has had no answer, the only thing that the form can send is that top-up again. */
export function topupForm(unanswered: TopupRequest | null): z.ZodType<{ amountCents: number }> {
  return unanswered ? z.unknown().transform(() => unanswered) : typedTopup;
}
