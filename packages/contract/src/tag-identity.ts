import * as z from 'zod';

const UID_SHAPE = /^[0-9A-F]{2}(?:[\s:-]*[0-9A-F]{2})*$/i;
const UID_HEX_LENGTHS = [8, 14, 20];

/** An NFC-A UID of 4, 7 or 10 bytes as upper-case hex. Nothing is padded, and decimal is never guessed. */
export function parseTagUid(typed: string): string | null {
  const text = typed.trim();
  if (!UID_SHAPE.test(text)) return null;
  const hex = text.replace(/[\s:-]/g, '').toUpperCase();
  return UID_HEX_LENGTHS.includes(hex.length) ? hex : null;
}

/** A phone makes up a new UID of this form for every tap, so it can never identify a tag. */
export function isRandomUid(uid: string): boolean {
  return uid.length === 8 && uid.startsWith('08');
}

/** The 16 printed characters, with the letters that people confuse with 0 and 1 read as those digits. */
export function parseTagCode(typed: string): string | null {
  const code = typed.replace(/[\s\u2010-\u2015-]/g, '');
  if (!/^[0-9A-Za-z]{16}$/.test(code)) return null;
  return code.toUpperCase().replaceAll('O', '0').replace(/[IL]/g, '1');
}

export function formatTagCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

const UID_ERROR = 'Must be a tag UID of 4, 7 or 10 bytes in hex, such as 04:A2:3B:1C:55:80:01';
const CODE_ERROR = 'Must be the 16 letters and digits printed on the tag';

export const tagUid = z.string(UID_ERROR).transform(parseTagUid).pipe(z.string(UID_ERROR));
export const tagCode = z.string(CODE_ERROR).transform(parseTagCode).pipe(z.string(CODE_ERROR));
