import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Keyring } from '../keyring';

const SALT_BYTES = 16;

// No slow hash can protect 10,000 possible values. A key that is not in the database can.
function pinMac({ pinKey }: Keyring, pin: string, salt: Buffer): Buffer {
  return createHmac('sha256', pinKey).update(salt).update(pin).digest();
}

export function hashPin(keyring: Keyring, pin: string): Buffer {
  const salt = randomBytes(SALT_BYTES);
  return Buffer.concat([salt, pinMac(keyring, pin, salt)]);
}

export function pinMatches(keyring: Keyring, pin: string, pinHash: Buffer): boolean {
  return timingSafeEqual(pinMac(keyring, pin, pinHash.subarray(0, SALT_BYTES)), pinHash.subarray(SALT_BYTES));
}
