import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { type Account, APP_REDIRECT_URI } from '@prepaid-tag/contract/accounts';
import type { Tag, TagStatus } from '@prepaid-tag/contract/tags';
import type { PurchaseAnswer } from '@prepaid-tag/contract/terminal';
import type { Transaction } from '@prepaid-tag/contract/transactions';
import type { FakeServer } from './fake-server';

export const PIN = '1234';
export const PASSWORD = 'a long enough password';
export const BANK_DETAILS = { accountName: 'Everyday account', bsb: '062-000', accountNumber: '12345678' };

const hex = (bytes: number): string => randomBytes(bytes).toString('hex').toUpperCase();

export function newEmail(): string {
  return `holder-${hex(4).toLowerCase()}@example.com`;
}

/** Puts a new, unlinked tag in stock. */
export async function stockTag(server: FakeServer): Promise<{ tagUid: string; code: string }> {
  const tag = { tagUid: `04:A0:${hex(5).replace(/..(?=.)/g, '$&:')}`, code: `K${hex(8).slice(1)}` };
  await server.asOperator('POST', '/tags', `uid,code\n${tag.tagUid},${tag.code}\n`);
  return tag;
}

/** A vendor with one terminal. */
export class Till {
  private constructor(
    private readonly server: FakeServer,
    readonly vendorId: string,
    readonly key: string,
  ) {}

  static async open(server: FakeServer, name: string, category = 'Food'): Promise<Till> {
    const vendor = await server.asOperator('POST', '/vendors', { name, category });
    const { key } = await server.asOperator('POST', `/vendors/${vendor.id}/terminals`, { name: 'Till' });
    return new Till(server, vendor.id, key);
  }

  sell({ tagUid }: { tagUid: string }, amountCents: number, pin = PIN): Promise<PurchaseAnswer> {
    return this.server.call('POST', '/authorize', this.key, {
      requestId: randomUUID(),
      tagUid,
      pin,
      amountCents,
    });
  }

  /** "approved", or the reason for the decline. */
  async tryToSell(...sale: Parameters<Till['sell']>): Promise<string> {
    const { status, declineReason } = await this.sell(...sale);
    return declineReason ?? status;
  }

  refund({ transactionId }: PurchaseAnswer, amountCents: number): Promise<void> {
    return this.server.call('POST', '/refunds', this.key, {
      requestId: randomUUID(),
      transactionId,
      amountCents,
    });
  }

  reverse({ requestId }: PurchaseAnswer): Promise<void> {
    return this.server.call('POST', '/reversals', this.key, { requestId });
  }
}

async function signInOverHttp(
  server: FakeServer,
  page: 'sign-in' | 'sign-up',
  email: string,
): Promise<string> {
  const codeVerifier = hex(32);
  const query = new URLSearchParams({
    redirect_uri: APP_REDIRECT_URI,
    state: 'state',
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const body = new URLSearchParams({ email, password: PASSWORD });
  const response = await fetch(`${server.url}/${page}?${query}`, {
    method: 'POST',
    body,
    redirect: 'manual',
  });
  const code = new URL(response.headers.get('location') ?? '').searchParams.get('code');
  return (await server.call('POST', '/session', null, { code, codeVerifier })).token;
}

/** An account holder acting through the API, as another phone of theirs would. */
export class Holder {
  private constructor(
    private readonly server: FakeServer,
    readonly email: string,
    private readonly token: string,
  ) {}

  static async signUp(server: FakeServer): Promise<Holder> {
    const email = newEmail();
    return new Holder(server, email, await signInOverHttp(server, 'sign-up', email));
  }

  newToken(): Promise<string> {
    return signInOverHttp(this.server, 'sign-in', this.email);
  }

  call(method: string, path: string, body?: object): Promise<any> {
    return this.server.call(method, path, this.token, body);
  }

  account(): Promise<Account> {
    return this.call('GET', '/account');
  }

  async transactions(): Promise<Transaction[]> {
    return (await this.call('GET', '/transactions')).items;
  }

  async linkTag(name = 'Blue band', dailyLimitCents = 2_000): Promise<Tag> {
    const { code } = await stockTag(this.server);
    return this.call('POST', '/tags', { code, name, dailyLimitCents, pin: PIN });
  }

  async linkTags(count: number): Promise<Tag[]> {
    const tags = [];
    for (let number = 1; number <= count; number++) tags.push(await this.linkTag(`Band ${number}`));
    return tags;
  }

  setStatus(tag: Tag, status: TagStatus): Promise<Tag> {
    return this.call('POST', `/tags/${tag.id}/status`, { status });
  }

  setUpMandate(): Promise<void> {
    return this.call('PUT', '/mandate', { ...BANK_DETAILS, accepted: true });
  }

  async startTopup(amountCents: number): Promise<Transaction> {
    await this.setUpMandate();
    return this.call('POST', '/topups', { requestId: randomUUID(), amountCents });
  }

  async fund(amountCents = 10_000): Promise<void> {
    await this.server.settle((await this.startTopup(amountCents)).id, 'confirmed');
  }
}
