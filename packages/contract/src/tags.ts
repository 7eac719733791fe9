import * as z from 'zod';
import { id, instant, lineOfText } from './fields';
import {
  MAX_DAILY_LIMIT_CENTS,
  MAX_PIN_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MIN_DAILY_LIMIT_CENTS,
  MIN_PIN_LENGTH,
} from './limits';
import { centsBetween } from './money';
import { tagCode, tagUid } from './tag-identity';

export const TAG_STATUSES = ['active', 'blocked', 'cancelled'] as const;
export const tagStatus = z.enum(TAG_STATUSES);
export type TagStatus = z.output<typeof tagStatus>;

const PIN_ERROR = `Must be ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`;
export const pin = z
  .string(PIN_ERROR)
  .regex(new RegExp(`^[0-9]{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`), PIN_ERROR);
export const tagName = lineOfText(MAX_TAG_NAME_LENGTH);
export const dailyLimitCents = centsBetween(MIN_DAILY_LIMIT_CENTS, MAX_DAILY_LIMIT_CENTS);

export const tag = z.object({
  id,
  tagUid: z.string(),
  code: z.string(),
  name: z.string(),
  status: tagStatus,
  version: z.int().describe('Rises with every accepted status request'),
  dailyLimitCents: z.int(),
  spentTodayCents: z.int(),
  remainingTodayCents: z.int(),
  pinLockedUntil: instant.nullable().describe('Null unless the lock is running'),
  blockedVendorIds: z.array(id),
  linkedAt: instant,
  statusChangedAt: instant,
});
export type Tag = z.output<typeof tag>;

export const tagLink = z
  .object({ code: tagCode.optional(), tagUid: tagUid.optional(), name: tagName, dailyLimitCents, pin })
  .refine((link) => (link.code === undefined) !== (link.tagUid === undefined), {
    path: ['code'],
    error: 'Give either code or tagUid',
  });
export type TagLink = z.output<typeof tagLink>;

// Strict, so that a status or PIN sent here is refused instead of looking as if it had been saved.
export const tagEdit = z.strictObject({
  name: tagName.optional(),
  dailyLimitCents: dailyLimitCents.optional(),
});
export type TagEdit = z.output<typeof tagEdit>;

export const statusChange = z.object({
  status: tagStatus,
  ifVersion: z.int().optional().describe('Guards an unblock. Block and cancel ignore it'),
});
export type StatusChange = z.output<typeof statusChange>;

export const pinChange = z.object({ pin });
export const vendorBlockChange = z.object({ blocked: z.boolean() });
