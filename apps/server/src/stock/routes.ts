import { MAX_STOCK_FILE_BYTES } from '@prepaid-tag/contract/limits';
import { stockImport } from '@prepaid-tag/contract/operator';
import type { Routes } from '../http/site';
import { importStock } from './import';
import { readStockFile } from './stock-file';

export const stockRoutes: Routes = async (app, { site: { context } }) => {
  // Browsers and tools label a CSV file in many ways, so the bytes alone decide.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  app.post(
    '/tags',
    {
      bodyLimit: MAX_STOCK_FILE_BYTES,
      schema: {
        summary: 'Import stock: send the CSV file, with the columns uid and code, as the body',
        consumes: ['text/csv'],
        response: { 200: stockImport },
      },
    },
    async ({ body = Buffer.alloc(0) }) => importStock(context.database, await readStockFile(body as Buffer)),
  );
};
