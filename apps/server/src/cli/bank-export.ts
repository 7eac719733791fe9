import { accessSync, constants, existsSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import type { BankFile, ExportedBankFile } from '@prepaid-tag/contract/bank-files';
import { CommandFailure, type OperatorApi } from './operator-api';

export async function exportFile(
  api: OperatorApi,
  kind: BankFile['kind'],
  out?: string,
): Promise<ExportedBankFile & { path: string }> {
  // A claim is for good, so what can be known about the destination is checked before it.
  if (out !== undefined) refuseExisting(out);
  accessSync(`${out === undefined ? '.' : dirname(out)}/`, constants.W_OK);

  const file = await api.json<ExportedBankFile>('POST', '/bank-files', { kind });
  const path = await fetchFile(api, file.id, out).catch(({ message }: Error) => {
    throw new CommandFailure(
      `File ${file.id} was made but not saved. Get it with "bank fetch ${file.id} --out PATH". ${message}`,
    );
  });
  return { ...file, path };
}

/** Returns where the file was written. It holds account numbers, so only its owner can read it. */
export async function fetchFile(api: OperatorApi, id: number, out = `bank-file-${id}.aba`): Promise<string> {
  refuseExisting(out);
  writeFileSync(out, await api.bytes('GET', `/bank-files/${id}`), { flag: 'wx', mode: 0o600 });
  return resolve(out);
}

function refuseExisting(path: string): void {
  if (existsSync(resolve(path)))
    throw new CommandFailure(`${resolve(path)} already exists. Name a new file with --out.`);
}
