import {
  pinChange,
  statusChange,
  tag,
  tagEdit,
  tagLink,
  vendorBlockChange,
} from '@prepaid-tag/contract/tags';
import { z } from 'zod';
import { BY_ID, type Routes } from '../http/site';
import type { Holder } from '../sign-in/sessions';
import { changePin, editTag, setTagStatus, setVendorBlock, type TagAddress } from './controls';
import { linkTag } from './link';

const ON_TAG = { params: BY_ID, response: { 200: tag } };

const addressOf = ({ holder, params }: { holder: Holder; params: { id: string } }): TagAddress => ({
  accountId: holder.accountId,
  tagId: params.id,
});

export const tagRoutes: Routes = async (app, { site: { context } }) => {
  app.post(
    '/tags',
    {
      schema: { summary: 'Link a tag by its printed code or its UID', body: tagLink, response: { 201: tag } },
    },
    async ({ holder, body }, reply) => reply.code(201).send(await linkTag(context, holder.accountId, body)),
  );

  app.patch(
    '/tags/:id',
    { schema: { ...ON_TAG, summary: 'Change the name or daily limit', body: tagEdit } },
    (request) => editTag(context, addressOf(request), request.body),
  );

  app.post(
    '/tags/:id/status',
    {
      schema: {
        ...ON_TAG,
        summary: 'Block, unblock or cancel, from the next purchase on',
        body: statusChange,
      },
    },
    (request) => setTagStatus(context, addressOf(request), request.body),
  );

  app.post(
    '/tags/:id/pin',
    { schema: { ...ON_TAG, summary: 'Change the PIN, which also clears its lock', body: pinChange } },
    (request) => changePin(context, addressOf(request), request.body.pin),
  );

  app.put(
    '/tags/:id/blocks/:vendorId',
    {
      schema: {
        ...ON_TAG,
        summary: 'Block or allow a vendor for this tag',
        params: BY_ID.extend({ vendorId: z.string() }),
        body: vendorBlockChange,
      },
    },
    (request) => setVendorBlock(context, addressOf(request), request.params.vendorId, request.body.blocked),
  );
};
