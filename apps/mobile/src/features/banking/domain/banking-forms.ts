import { topupCents } from '@prepaid-tag/contract/banking';
import { typedAmount } from '@prepaid-tag/contract/money';
import { z } from 'zod';

export const topupForm = z.object({ amountCents: typedAmount.pipe(topupCents) });
