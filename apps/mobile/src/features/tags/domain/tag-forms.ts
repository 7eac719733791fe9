import { typedAmount } from '@prepaid-tag/contract/money';
import { tagCode, tagUid } from '@prepaid-tag/contract/tag-identity';
import { dailyLimitCents, pin, type Tag, tagName } from '@prepaid-tag/contract/tags';
import { z } from 'zod';
import { isNameOf } from './tag-rules';

export const nameAndLimitForm = z.object({
  name: tagName,
  dailyLimitCents: typedAmount.pipe(dailyLimitCents),
});

export const newPinForm = z
  .object({ pin, pinAgain: z.string() })
  .refine((typed) => typed.pin === typed.pinAgain, { path: ['pinAgain'], error: 'PINs do not match' })
  .transform((typed) => ({ pin: typed.pin }));

const scanned = z.object({ tagUid });
const printed = z.object({ code: tagCode });

/** A scan stands in for the printed code. */
const identity = z.object({ tagUid: z.string(), code: z.string() }).transform((typed, context) => {
  const { data, error } = (typed.tagUid ? scanned : printed).safeParse(typed);
  if (data) return data;
  context.addIssue({ code: 'custom', path: ['code'], message: error.issues[0]?.message });
  return z.NEVER;
});

export const linkForm = identity.and(nameAndLimitForm).and(newPinForm);

export function cancelForm(tag: Tag): z.ZodType {
  return z.object({
    name: z.string().refine((typed) => isNameOf(tag, typed), `Type “${tag.name}” to cancel it`),
  });
}
