import { audit } from '@prepaid-tag/contract/operator';
import type { Routes } from '../http/site';
import { auditBooks } from './audit';

export const auditRoutes: Routes = async (app, { site: { context } }) => {
  app.get(
    '/audit',
    {
      schema: {
        summary: 'Recompute balances, points and spending from the records',
        response: { 200: audit },
      },
    },
    () => auditBooks(context),
  );
};
