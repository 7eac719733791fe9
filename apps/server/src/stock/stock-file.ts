import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { isRandomUid, parseTagCode, parseTagUid } from '@prepaid-tag/contract/tag-identity';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { Refusal } from '../refusal';
import { RowProblems } from './row-problems';

export interface StockRow {
  line: number;
  uid: string;
  code: string;
}

interface Layout {
  headerLine: number;
  delimiter: string;
  uidColumn: number;
  codeColumn: number;
}

const DELIMITERS = [',', ';', '\t'];
const MAX_TITLE_LINES = 100;
const MAX_TITLE_LENGTH = 64 * 1024;
const MAX_LINE_LENGTH = 64 * 1024;
// Twice a spreadsheet's rows, since some programs put a blank line after each.
const MAX_LINES = 2 ** 21;
const CHUNK_LENGTH = 32 * 1024;
const UID_HEADER = /^(tag|nfc)?uid$/;
const CODE_HEADER = /^(tag|printed)?code$/;
// What a spreadsheet makes of a long number that it was allowed to read as one.
const SCIENTIFIC = /^\d([.,]\d+)?E\+\d+$/i;

/** Reads a supplier's list as spreadsheets save it. One damaged or repeated value refuses the whole file. */
export async function readStockFile(bytes: Buffer): Promise<StockRow[]> {
  const lines = splitLines(decode(bytes));
  const layout = findLayout(lines);
  const text = textBelow(lines, layout.headerLine);
  const problems = new RowProblems();
  const rows: StockRow[] = [];
  const lineOfUid = new Map<string, number>();
  const lineOfCode = new Map<string, number>();

  for await (const { cells, line } of records(text, layout)) {
    const row = readRow(cells[layout.uidColumn] ?? '', cells[layout.codeColumn] ?? '');
    if (typeof row === 'string') problems.add(line, row);
    else if (lineOfUid.has(row.uid))
      problems.add(line, `UID ${row.uid} is also on line ${lineOfUid.get(row.uid)}`);
    else if (lineOfCode.has(row.code))
      problems.add(line, `code ${row.code} is also on line ${lineOfCode.get(row.code)}`);
    else {
      rows.push({ line, ...row });
      lineOfUid.set(row.uid, line);
      lineOfCode.set(row.code, line);
    }
  }
  problems.refuseIfAny();
  return rows;
}

function decode(bytes: Buffer): string {
  const byteOrderMark = bytes.subarray(0, 2).toString('hex');
  return new TextDecoder({ fffe: 'utf-16le', feff: 'utf-16be' }[byteOrderMark] ?? 'utf-8').decode(bytes);
}

function splitLines(text: string): string[] {
  const lines = text.split(/\r\n?|\n/, MAX_LINES + 1);
  if (lines.length > MAX_LINES)
    throw new Refusal('invalid_request', 'The file has too many lines. Split it.');
  return lines;
}

/** Title rows are cut off unread: a stray quote in one would swallow the rows below it. */
function textBelow(lines: string[], headerLine: number): string {
  const overlong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (overlong >= 0)
    throw new Refusal(
      'invalid_request',
      `Nothing was imported: line ${overlong + 1} is too long to be a row.`,
    );
  // A spreadsheet may save a million empty rows below the last one.
  const end = lines.findLastIndex((line) => /[^\s,;]/.test(line)) + 1;
  return lines.slice(headerLine, end).join('\n');
}

function findLayout(lines: string[]): Layout {
  const top = lines.slice(0, MAX_TITLE_LINES).join('\n').slice(0, MAX_TITLE_LENGTH);
  for (const [index, line] of top.split('\n').entries()) {
    for (const delimiter of DELIMITERS) {
      const headers = splitLine(line, delimiter).map((cell) => cell.toLowerCase().replace(/[^a-z0-9]/g, ''));
      const uidColumn = findColumn(headers, 'uid', UID_HEADER);
      const codeColumn = findColumn(headers, 'code', CODE_HEADER);
      if (uidColumn >= 0 && codeColumn >= 0)
        return { headerLine: index + 1, delimiter, uidColumn, codeColumn };
    }
  }
  throw new Refusal(
    'invalid_request',
    'The file has no header row with the columns uid and code. Save it as CSV, in UTF-8 or Unicode text.',
  );
}

function splitLine(line: string, delimiter: string): string[] {
  return parseAtOnce(line, { delimiter, relax_quotes: true, skip_records_with_error: true })[0] ?? [];
}

/** The plain name wins, so that an extra column with a similar one is not mistaken for it. */
function findColumn(headers: string[], name: string, alias: RegExp): number {
  return headers.includes(name) ? headers.indexOf(name) : headers.findIndex((header) => alias.test(header));
}

async function* records(text: string, layout: Layout): AsyncGenerator<{ cells: string[]; line: number }> {
  const parser = parse({
    delimiter: layout.delimiter,
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
  });
  Readable.from(chunks(text)).pipe(parser);
  let line = layout.headerLine + 1;
  try {
    for await (const cells of parser as AsyncIterable<string[]>) {
      const joined = cells.join('');
      if (joined.trim() !== '') yield { cells, line };
      line += joined.split('\n').length;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'invalid_request',
      `Nothing was imported. A quote from line ${line} on is never closed.`,
    );
  }
}

/** Pauses between chunks, so that purchases are answered while a large file is read. */
async function* chunks(text: string): AsyncGenerator<string> {
  for (let offset = 0; offset < text.length; offset += CHUNK_LENGTH) {
    yield text.slice(offset, offset + CHUNK_LENGTH);
    await setImmediate();
  }
}

/** The row, or what is wrong with it. */
function readRow(uidCell: string, codeCell: string): Omit<StockRow, 'line'> | string {
  const uid = parseTagUid(unguarded(uidCell));
  if (uid === null) return describe('UID', uidCell, '4, 7 or 10 bytes in hex');
  if (isRandomUid(uid)) return `UID ${uid} is a phone's random one, not a tag's`;
  const code = parseTagCode(unguarded(codeCell));
  return code === null ? describe('code', codeCell, '16 letters and digits') : { uid, code };
}

/** Spreadsheet users keep leading zeros by writing ="0412" or '0412. */
function unguarded(cell: string): string {
  return cell.trim().replace(/^="(.*)"$|^'(.*)$/, '$1$2');
}

function describe(what: string, cell: string, form: string): string {
  const value = cell.trim();
  if (value === '') return `the ${what} is missing`;
  const hint =
    SCIENTIFIC.test(value) || /^\d+$/.test(value) ? ' (a spreadsheet may have read it as a number)' : '';
  return `${what} ${JSON.stringify(value.slice(0, 40))} is not ${form}${hint}`;
}
