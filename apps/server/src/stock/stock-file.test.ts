import { expect, test } from 'vitest';
import { readStockFile } from './stock-file';

const [FIRST, SECOND] = [
  { uid: '00123456', code: '0012345678901234' },
  { uid: '04A23B1C558002', code: 'ABCD2345EFGH6789' },
];
const PLAIN = `uid,code\n${FIRST.uid},${FIRST.code}\n${SECOND.uid},${SECOND.code}\n`;
const utf16 = () => Buffer.from(`\ufeff${PLAIN.replaceAll(',', '\t')}`, 'utf16le');
const read = (file: string | Buffer) => readStockFile(Buffer.from(file));

test.each<[string, string | Buffer]>([
  ['UTF-8 with a byte-order mark and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['UTF-16, little-endian', utf16()],
  ['UTF-16, big-endian', utf16().swap16()],
  ['semicolons', `sep=;\n${PLAIN.replaceAll(',', ';')}`],
  ['title and blank rows', `Order 12, 5" bands\n\n${PLAIN.replaceAll('\n', '\n,\n\n')}`],
  [
    'other headers, order and columns',
    `Colour,Printed Code,Tag UID\n"a,\nb",${FIRST.code},00:12:34:56\n,abcd-2345-efgh-6789,04 a2 3b 1c 55 80 02`,
  ],
  [
    'guarded leading zeros',
    PLAIN.replace(FIRST.uid, `="${FIRST.uid}"`).replace(FIRST.code, `'${FIRST.code}`),
  ],
])('reads %s', async (_name, file) => {
  expect(await read(file)).toMatchObject([FIRST, SECOND]);
});

test.each([
  ['123456,ZZZZ2345EFGH6789', 'line 6: UID "123456" is not 4, 7 or 10 bytes in hex (a spreadsheet'],
  ['04A23B1C558003,1.23457E+15', 'line 6: code "1.23457E+15"'],
  ['04A23B1C558003', 'line 6: the code is missing'],
  ['08A23B1C,ZZZZ2345EFGH6789', "line 6: UID 08A23B1C is a phone's"],
  [`${SECOND.uid},ZZZZ2345EFGH6789`, `line 6: UID ${SECOND.uid} is also on line 4`],
  [`04A23B1C558003,${FIRST.code}`, `line 6: code ${FIRST.code} is also on line 3`],
  ['"04A23B1C558003,ZZZZ2345EFGH6789', 'line 6'],
])('refuses the row %s by its line', async (row, words) => {
  await expect(read(`Title\n${PLAIN}\n${row}\n`)).rejects.toThrow(words);
});

test('refuses a file without the header', async () => {
  await expect(read(PLAIN.replace('uid,code\n', ''))).rejects.toThrow('no header row');
});

test.each([
  ['x'.repeat(2 ** 24), 'no header row'],
  [`uid,code\n${','.repeat(2 ** 24)}`, 'line 2 is too long'],
  [`uid,code${'\n'.repeat(2 ** 24)}`, 'too many lines'],
])('refuses large junk, case %#', async (junk, words) => {
  await expect(read(junk)).rejects.toThrow(words);
});
