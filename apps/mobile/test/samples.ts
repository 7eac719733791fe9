import type { Account } from '@prepaid-tag/contract/accounts';
import type { Tag } from '@prepaid-tag/contract/tags';
import type { Transaction } from '@prepaid-tag/contract/transactions';

const NOON = '2030-03-05T01:00:00.000Z';

export const BLUE_BAND: Tag = {
  id: 'tag-1',
  tagUid: '04A23B1C558001',
  code: 'K7M2P9QX4T6W8Y3Z',
  name: 'Blue band',
  status: 'active',
  version: 1,
  dailyLimitCents: 2_000,
  spentTodayCents: 1_250,
  remainingTodayCents: 750,
  pinLockedUntil: null,
  blockedVendorIds: [],
  linkedAt: NOON,
  statusChangedAt: NOON,
};

export const ACCOUNT: Account = {
  id: 'account-1',
  email: 'holder@example.com',
  balanceCents: 8_750,
  pointsBalance: 12,
  currency: 'AUD',
  mandateId: null,
  createdAt: NOON,
  tags: [BLUE_BAND],
  lastEventId: 4,
  localDay: '2030-03-05',
};

export const PURCHASE: Transaction = {
  id: 'transaction-1',
  type: 'purchase',
  status: 'approved',
  declineReason: null,
  amountCents: 1_250,
  pointsEarned: 12,
  tagId: BLUE_BAND.id,
  tagName: BLUE_BAND.name,
  vendorId: 'vendor-1',
  vendorName: 'Canteen A',
  originalTransactionId: null,
  localDay: '2030-03-05',
  createdAt: NOON,
  externalRef: null,
};
