import { formatAud } from '@prepaid-tag/contract/money';
import type { Problem } from '@prepaid-tag/contract/problems';
import type { PurchaseAnswer, PurchaseRequest } from '@prepaid-tag/contract/terminal';
import { DECLINE_WORDS } from '@prepaid-tag/contract/transactions';
import { v4 as randomId } from 'uuid';
import type { TerminalApi } from './api';
import { forget, openRequestsOf, remember, type OpenRequest } from './open-requests';

const PURCHASE_TRIES = 3;

export interface Result {
  tone: 'good' | 'bad' | 'warning' | 'waiting';
  title: string;
  detail: string;
}

export class KeyRefused extends Error {}

/** Carries each purchase and refund through to a known end. A request is written down before it is sent. */
export class Payments {
  constructor(
    private readonly api: TerminalApi,
    private readonly vendorId: string,
    private readonly show: (result: Result) => void,
  ) {}

  async charge(purchase: Omit<PurchaseRequest, 'requestId'>): Promise<void> {
    const { amountCents } = purchase;
    const request: OpenRequest = {
      kind: 'purchase',
      vendorId: this.vendorId,
      requestId: randomId(),
      amountCents,
    };
    const { requestId } = request;
    remember(request);
    this.show({ tone: 'waiting', title: 'Charging…', detail: formatAud(amountCents) });
    const answer = await this.api.askAgain<PurchaseAnswer>(PURCHASE_TRIES, '/authorize', {
      ...purchase,
      requestId,
    });

    // Another tab that opened meanwhile takes the purchase for abandoned, and reverses it.
    const isStillOurs = openRequestsOf(this.vendorId).some(
      (open) => open.requestId === requestId && open.kind === 'purchase',
    );
    if (!answer || !isStillOurs) return this.#finish(request);
    this.#close(request, answer.problem ? refused('Not charged', answer.problem) : decided(answer.body));
  }

  refund(transactionId: string, amountCents: number): Promise<void> {
    return this.#finish({
      kind: 'refund',
      vendorId: this.vendorId,
      requestId: randomId(),
      transactionId,
      amountCents,
    });
  }

  /** Ends what a reload, a closed tab or a revoked key left open. */
  async finishOpenRequests(): Promise<void> {
    for (const request of openRequestsOf(this.vendorId)) await this.#finish(request);
  }

  /** A refund is sent until it is answered. A purchase cannot be, without its PIN, so it is reversed. */
  async #finish(request: OpenRequest): Promise<void> {
    const { requestId, amountCents } = request;
    const amount = formatAud(amountCents);
    if (request.kind === 'refund') {
      remember(request);
      this.show({
        tone: 'waiting',
        title: 'Refunding…',
        detail: `${amount}. This goes on until the server answers.`,
      });
      const { problem } = await this.api.insist('/refunds', {
        requestId,
        amountCents,
        transactionId: request.transactionId,
      });
      return this.#close(
        request,
        problem ? refused('Not refunded', problem) : { tone: 'good', title: 'Refunded', detail: amount },
      );
    }
    remember({ ...request, kind: 'reversal' });
    this.show({
      tone: 'warning',
      title: 'No answer',
      detail: `Cancelling the purchase of ${amount}. Do not hand over the goods.`,
    });
    const { problem } = await this.api.insist('/reversals', { requestId });
    const detail = `The purchase of ${amount} was cancelled, and no money was taken. Try again.`;
    this.#close(
      request,
      problem ? refused('Not cancelled', problem) : { tone: 'warning', title: 'Not charged', detail },
    );
  }

  #close(request: OpenRequest, result: Result): void {
    this.show(result);
    forget(request);
  }
}

/** A refused key says nothing about an earlier try, so its request stays open for the vendor's next key. */
function refused(title: string, { status, detail }: Problem): Result {
  if (status === 401) throw new KeyRefused();
  return { tone: 'bad', title, detail };
}

function decided({ declineReason, amountCents }: PurchaseAnswer): Result {
  return declineReason
    ? { tone: 'bad', title: 'Declined', detail: DECLINE_WORDS[declineReason] }
    : { tone: 'good', title: 'Approved', detail: formatAud(amountCents) };
}
