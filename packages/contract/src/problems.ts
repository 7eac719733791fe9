import * as z from 'zod';
import { MAX_LIVE_TAGS } from './limits';

/** Every way that the API says no: its HTTP status and its usual words. */
export const REFUSALS = {
  invalid_request: [400, 'The request is not valid.'],
  unauthorized: [401, 'The token or key is missing, wrong or no longer valid.'],
  vendor_not_participating: [403, 'This vendor is not participating, so it cannot start purchases.'],
  not_found: [404, 'There is no such record.'],
  tag_cap: [409, `The maximum of ${MAX_LIVE_TAGS} tags is reached. Cancel a tag to free a place.`],
  unknown_code: [409, 'Unknown code. Check it against the code printed on the tag.'],
  tag_cancelled: [409, 'This tag was cancelled, and can never be used again.'],
  tag_already_linked: [409, 'This tag is already linked to an account.'],
  tag_changed: [409, 'This tag was changed from somewhere else. Check its status and try again.'],
  mandate_required: [409, 'Set up a bank debit mandate first.'],
  request_mismatch: [409, 'This requestId was already used for a different request.'],
  request_reversed: [409, 'This request was reversed. Start a new purchase.'],
  already_refunded: [409, 'This purchase has a refund, so it cannot be reversed.'],
  not_refundable: [409, 'Only an approved purchase can be refunded.'],
  exceeds_purchase: [409, 'That is more than is left of the purchase.'],
  nothing_to_refund: [409, 'The balance is zero, so there is nothing to refund.'],
  balance_not_zero: [409, 'Spend the balance or request a refund before deleting the account.'],
  topup_pending: [409, 'Wait for the pending top-up to finish before deleting the account.'],
  already_settled: [409, 'The bank has already settled this item with another outcome.'],
  not_confirmed: [409, 'Only a confirmed top-up can be returned.'],
  exceeds_owed: [409, 'That is more than is owed to this vendor.'],
  bank_not_set_up: [
    409,
    "Start the server with the operator's bank settings (BANK_CODE and the others) first.",
  ],
  nothing_to_export: [409, 'Nothing is waiting to be sent to the bank.'],
  email_taken: [409, 'There is already an account with this email. Sign in instead.'],
  link_expired: [410, 'This link was already used or has expired. Ask for a new one.'],
  file_erased: [
    410,
    'This file cannot be written again: an account in it was deleted, with its bank details.',
  ],
  too_large: [413, 'The request is too large.'],
  unsupported_media_type: [415, 'The request has a content type that this call does not take.'],
  too_many_attempts: [429, 'Too many attempts. Try again later.'],
  internal_error: [500, 'Something went wrong on the server. Try again.'],
  unavailable: [503, 'The service is busy or cannot reach its database. Try again.'],
} as const satisfies Record<string, readonly [number, string]>;

export type RefusalReason = keyof typeof REFUSALS;

/** RFC 9457. */
export const problem = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  reason: z.string().describe('For programs'),
  detail: z.string().describe('Fit to show'),
  errors: z.array(z.object({ field: z.string(), message: z.string() })).optional(),
});
export type Problem = z.output<typeof problem>;
