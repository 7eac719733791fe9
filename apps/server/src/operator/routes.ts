import { pageQuery } from '@prepaid-tag/contract/fields';
import { actionPage, holderFile, holderLookup, tagBlock } from '@prepaid-tag/contract/operator';
import { tag } from '@prepaid-tag/contract/tags';
import type { Routes } from '../http/site';
import { listActions } from './action-log';
import { blockTagByCode, readHolder } from './callers';

export const supportRoutes: Routes = async (app, { site: { context } }) => {
  // A POST, so that the email stays out of a proxy's access log.
  app.post(
    '/holder-lookups',
    {
      schema: {
        summary: "A holder's account, tags and latest transactions",
        body: holderLookup,
        response: { 200: holderFile },
      },
    },
    ({ body }) => readHolder(context, body.email),
  );

  app.post(
    '/tag-blocks',
    { schema: { summary: 'Block a tag by its printed code', body: tagBlock, response: { 200: tag } } },
    ({ body }) => blockTagByCode(context, body.code),
  );

  app.get(
    '/actions',
    {
      schema: {
        summary: "The operator's writes, newest first",
        querystring: pageQuery,
        response: { 200: actionPage },
      },
    },
    ({ query }) => listActions(context.database.queries, query),
  );
};
