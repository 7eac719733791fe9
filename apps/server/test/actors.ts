import { randomBytes, randomUUID } from 'node:crypto';
import { Client, signIn } from './client';

export const PIN = '1234';
export const MANDATE = {
  bsb: '062-000',
  accountNumber: '001234567',
  accountName: 'Test Holder',
  accepted: true,
};

export function randomStockTag() {
  return {
    uid: `04${randomBytes(6).toString('hex')}`.toUpperCase(),
    code: randomBytes(8).toString('hex').toUpperCase(),
  };
}

export class Operator extends Client {
  importStock(file: string | Buffer) {
    return this.send('POST', '/operator/tags', file, { 'content-type': 'text/csv' });
  }

  async stock(count = 1) {
    const tags = Array.from({ length: count }, randomStockTag);
    const { status } = await this.importStock(
      ['uid,code', ...tags.map(({ uid, code }) => `${uid},${code}`)].join('\n'),
    );
    if (status !== 200) throw new Error(`The import answered ${status}`);
    return tags;
  }

  async newTill(name = 'Canteen A') {
    const vendor = await this.ok('POST', '/operator/vendors', { name, category: 'Food' });
    return this.anotherTill(vendor.id);
  }

  async anotherTill(vendorId: string) {
    const { id, key } = await this.ok('POST', `/operator/vendors/${vendorId}/terminals`, { name: 'Till' });
    return new Till(this.url, key, vendorId, id);
  }

  bankSays(transactionId: string, outcome: string) {
    return this.send('POST', '/operator/bank-events', { transactionId, outcome });
  }

  /** A new holder with a mandate and this balance. */
  async newHolder(balanceCents = 0) {
    const email = `holder-${randomUUID()}@example.com`;
    const { token, account } = await signIn(this.url, 'sign-up', email);
    const holder = new Holder(this, token, account.id, email);
    if (balanceCents > 0) {
      await holder.ok('PUT', '/mandate', MANDATE);
      await this.bankSays((await holder.topUp(balanceCents)).id, 'confirmed');
    }
    return holder;
  }

  audit() {
    return this.ok('GET', '/operator/audit');
  }
}

export class Holder extends Client {
  constructor(
    readonly operator: Operator,
    token: string,
    readonly id: string,
    readonly email: string,
  ) {
    super(operator.url, token);
  }

  account() {
    return this.ok('GET', '/account');
  }

  async tag(tagId: string) {
    return (await this.account()).tags.find(({ id }: any) => id === tagId);
  }

  async history(query = '') {
    return (await this.ok('GET', `/transactions?${query}`)).items;
  }

  topUp(amountCents: number) {
    return this.ok('POST', '/topups', { requestId: randomUUID(), amountCents });
  }

  tryLink(fields: object) {
    return this.send('POST', '/tags', { name: 'Blue band', dailyLimitCents: 2000, pin: PIN, ...fields });
  }

  /** Stocks a new tag and links it. */
  async link(fields: object = {}) {
    const [{ code }] = await this.operator.stock();
    const { status, body } = await this.tryLink({ code, ...fields });
    if (status !== 201) throw new Error(`The link answered ${status} ${body.reason}`);
    return body;
  }

  setStatus(tag: { id: string }, status: string, ifVersion?: number) {
    return this.send('POST', `/tags/${tag.id}/status`, { status, ifVersion });
  }

  blockVendor(tag: { id: string }, vendorId: string, blocked = true) {
    return this.send('PUT', `/tags/${tag.id}/blocks/${vendorId}`, { blocked });
  }
}

export class Till extends Client {
  constructor(
    url: string,
    key: string,
    readonly vendorId: string,
    readonly id: string,
  ) {
    super(url, key);
  }

  authorize({ tagUid }: { tagUid: string }, amountCents: number, fields: object = {}) {
    return this.send('POST', '/authorize', {
      requestId: randomUUID(),
      tagUid,
      pin: PIN,
      amountCents,
      ...fields,
    });
  }

  /** "approved", the decline reason, or the refusal's reason. */
  async buy(tag: { tagUid: string }, amountCents: number, fields: object = {}): Promise<string> {
    const { body } = await this.authorize(tag, amountCents, fields);
    return body.reason ?? body.declineReason ?? body.status;
  }

  reverse(requestId: string) {
    return this.send('POST', '/reversals', { requestId });
  }

  refund(transactionId: string, amountCents: number, requestId: string = randomUUID()) {
    return this.send('POST', '/refunds', { requestId, transactionId, amountCents });
  }
}
