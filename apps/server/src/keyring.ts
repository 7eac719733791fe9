import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hash,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
  type KeyObject,
} from 'node:crypto';

const NONCE_BYTES = 12;
const AUTH_TAG_BYTES = 16;

/** The keys derived from SECRET_KEY, one for each purpose. None of them is ever in the database. */
export class Keyring {
  readonly pinKey: KeyObject;
  readonly #sealingKey: KeyObject;
  readonly #digestKey: KeyObject;

  constructor(secretKey: string) {
    const derive = (purpose: string): KeyObject =>
      createSecretKey(Buffer.from(hkdfSync('sha256', secretKey, 'prepaid-tag', purpose, 32)));
    this.pinKey = derive('pin');
    this.#sealingKey = derive('sealing');
    this.#digestKey = derive('digest');
  }

  /** A stable value that cannot be guessed from the text, nor the text from it, without the key. */
  digest(purpose: string, text = ''): string {
    return createHmac('sha256', this.#digestKey).update(`${purpose}:${text}`).digest('base64url');
  }

  seal(text: string): Buffer {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.#sealingKey, nonce);
    return Buffer.concat([nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
  }

  unseal(sealed: Buffer): string {
    const decipher = createDecipheriv('aes-256-gcm', this.#sealingKey, sealed.subarray(0, NONCE_BYTES));
    decipher.setAuthTag(sealed.subarray(-AUTH_TAG_BYTES));
    const body = sealed.subarray(NONCE_BYTES, -AUTH_TAG_BYTES);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  }
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Enough for a random token: there is nothing to guess, so neither a salt nor a slow hash would add to it. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** In constant time, whatever the lengths. */
export function isSameSecret(given: string, expected: string): boolean {
  return timingSafeEqual(hash('sha256', given, 'buffer'), hash('sha256', expected, 'buffer'));
}
