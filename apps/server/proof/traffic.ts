import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from 'vitest';
import type { Holder, Till } from '../test/actors';
import { atOnce, times, type Fleet } from './fleet';

const BALANCE_CENTS = 100_000;
const TERMINALS = 12;
const MAX_PURCHASES_PER_TERMINAL = 30_000;
const MAX_SENDS = 4000;
const RESEND_DELAY_MS = 25;

interface Wearer {
  holder: Holder;
  tag: { tagUid: string };
  answers: any[];
}

async function purchaseIds(holder: Holder) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await holder.ok('GET', `/transactions?type=purchase&limit=100${cursor}`);
    ids.push(...page.items.map(({ id }: any) => id));
    cursor = page.nextCursor && `&cursor=${encodeURIComponent(page.nextCursor)}`;
  } while (cursor);
  return ids;
}

/** Terminals that buy for a cent, and resend each request to the next server until it is answered. */
export class Traffic {
  answered = 0;
  resent = 0;
  private readonly wrongAnswers: string[] = [];
  private running = true;
  private readonly terminals: Promise<unknown>;

  private constructor(
    private readonly fleet: Fleet,
    private readonly till: Till,
    private readonly wearers: Wearer[],
  ) {
    this.terminals = atOnce(TERMINALS, (index) => this.keepBuying(index));
  }

  static async start(fleet: Fleet) {
    const wearers = await atOnce(4, async () => {
      const holder = await fleet.operator.newHolder(BALANCE_CENTS);
      return { holder, tag: await holder.link({ dailyLimitCents: 50_000 }), answers: [] };
    });
    return new Traffic(fleet, await fleet.operator.newTill(), wearers);
  }

  async waitForAnswers(count: number) {
    const goal = this.answered + count;
    await expect.poll(() => this.answered).toBeGreaterThanOrEqual(goal);
  }

  /** For a test that has failed: nothing more is resent. */
  abandon() {
    this.wrongAnswers.push('abandoned');
  }

  /** The records must hold each answered purchase once, and nothing else. */
  async stopAndVerify() {
    this.running = false;
    await this.terminals;
    expect(this.wrongAnswers).toEqual([]);
    for (const { holder, answers } of this.wearers) {
      const reader = this.fleet.via(0, holder);
      const recorded = new Set(await purchaseIds(reader));
      const lost = answers.filter(({ transactionId }) => !recorded.delete(transactionId));
      expect({ lost, neverAnswered: [...recorded] }).toEqual({ lost: [], neverAnswered: [] });
      expect(await reader.account()).toMatchObject({
        balanceCents: BALANCE_CENTS - answers.filter(({ status }) => status === 'approved').length,
        lastEventId: 1 + answers.length,
      });
    }
    expect(await this.fleet.operator.audit()).toEqual({ ok: true, problems: [] });
  }

  private async keepBuying(terminal: number) {
    const wearer = this.wearers[terminal % this.wearers.length];
    for (const count of times(MAX_PURCHASES_PER_TERMINAL, Number)) {
      if (!this.running || this.wrongAnswers.length > 0) return;
      await this.buy(wearer, terminal + count);
    }
  }

  private async buy({ tag, answers }: Wearer, firstTurn: number) {
    const requestId = randomUUID();
    for (let turn = firstTurn; turn < firstTurn + MAX_SENDS && this.wrongAnswers.length === 0; turn++) {
      const till = this.fleet.via(turn, this.till);
      const answer = await till.authorize(tag, 1, { requestId }).catch(() => undefined);
      if (answer?.status === 200) {
        answers.push(answer.body);
        this.answered++;
        return;
      }
      if (answer && answer.status !== 503) return void this.wrongAnswers.push(JSON.stringify(answer.body));
      this.resent++;
      await sleep(RESEND_DELAY_MS);
    }
    this.wrongAnswers.push(`${requestId} was never answered`);
  }
}
