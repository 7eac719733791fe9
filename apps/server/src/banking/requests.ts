import { randomBytes } from 'node:crypto';
import type { TopupRequest } from '@prepaid-tag/contract/banking';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Queries } from '../database/database';
import { bankItems, type BankItemKind } from '../database/schema/banking';
import { readTransaction } from '../history/transactions';
import { withOpenAccount, type AccountScope } from '../ledger/account-lock';
import type { Booked } from '../ledger/journal';
import { Refusal } from '../refusal';
import { findMandate } from './mandates';

interface BankRequest {
  kind: BankItemKind;
  requestId: string;
}

type AskBank = (amountCents: number, sealedDetails: Buffer) => Promise<Booked>;

export async function requestTopup(
  context: Context,
  accountId: string,
  request: TopupRequest,
): Promise<Transaction> {
  const { requestId, amountCents } = request;
  const topup = await oncePerRequest(
    context,
    accountId,
    { kind: 'topup', requestId },
    async ({ db }, askBank) => askBank(amountCents, await mandateDetails(db, accountId)),
  );
  if (topup.amountCents !== amountCents) throw new Refusal('request_mismatch');
  return topup;
}

/** Sets the whole balance aside, to be paid to the holder's bank account. */
export function requestBalanceRefund(
  context: Context,
  accountId: string,
  requestId: string,
): Promise<Transaction> {
  return oncePerRequest(
    context,
    accountId,
    { kind: 'refund', requestId },
    async ({ db, account, journal }, askBank) => {
      const amountCents = account.balanceCents;
      if (amountCents === 0) throw new Refusal('nothing_to_refund');
      const refund = await askBank(amountCents, await refundDestination(db, accountId));
      journal.move(account, refund, 'holder', 'refunds_payable', amountCents);
      return refund;
    },
  );
}

async function oncePerRequest(
  context: Context,
  accountId: string,
  request: BankRequest,
  create: (scope: AccountScope, askBank: AskBank) => Promise<Booked>,
): Promise<Transaction> {
  const { id } = await withOpenAccount(context, accountId, async (scope) => {
    const [earlier] = await scope.db
      .select({ id: bankItems.transactionId })
      .from(bankItems)
      .where(
        and(
          eq(bankItems.accountId, accountId),
          eq(bankItems.kind, request.kind),
          eq(bankItems.requestId, request.requestId),
        ),
      );
    return earlier ?? create(scope, bankAsker(context, scope, request));
  });
  return readTransaction(context.database.queries, accountId, id);
}

function bankAsker({ bank }: Context, { db, account, journal }: AccountScope, request: BankRequest): AskBank {
  return async (amountCents, sealedDetails) => {
    const reference = `PT${randomBytes(7).toString('hex').toUpperCase()}`;
    const booked = journal.record(account, {
      type: request.kind,
      status: 'pending',
      amountCents,
      externalRef: reference,
    });
    await db.insert(bankItems).values({
      ...request,
      transactionId: booked.id,
      accountId: account.id,
      reference,
      sealedDetails,
      simulatedOutcome: bank.simulation?.outcome,
      dueAt: bank.simulation && sql`now() + ${bank.simulation.delayMs} * interval '1 millisecond'`,
    });
    return booked;
  };
}

async function mandateDetails(db: Queries, accountId: string): Promise<Buffer> {
  const mandate = await findMandate(db, accountId);
  if (!mandate) throw new Refusal('mandate_required');
  return mandate.sealedDetails;
}

/**
 * Money goes back to where it last came from, so that changing the mandate cannot divert it.
 * Only once a payment there has failed does it go to the current mandate.
 */
async function refundDestination(db: Queries, accountId: string): Promise<Buffer> {
  const [latest] = await db
    .select()
    .from(bankItems)
    .where(
      and(
        eq(bankItems.accountId, accountId),
        or(
          and(eq(bankItems.kind, 'topup'), eq(bankItems.outcome, 'confirmed')),
          and(eq(bankItems.kind, 'refund'), eq(bankItems.outcome, 'failed')),
        ),
      ),
    )
    .orderBy(desc(bankItems.position))
    .limit(1);
  return (latest?.kind === 'topup' && latest.sealedDetails) || mandateDetails(db, accountId);
}
