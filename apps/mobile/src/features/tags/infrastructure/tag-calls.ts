import { type StatusChange, type Tag, tag, type TagEdit, type TagLink } from '@prepaid-tag/contract/tags';
import { callServer } from '@/core/api/client';

export function postTag(data: TagLink): Promise<Tag> {
  return callServer(tag, { method: 'POST', url: '/tags', data });
}

export function patchTag(tagId: string, data: TagEdit): Promise<Tag> {
  return callServer(tag, { method: 'PATCH', url: `/tags/${tagId}`, data });
}

export function postStatus(tagId: string, data: StatusChange): Promise<Tag> {
  return callServer(tag, { method: 'POST', url: `/tags/${tagId}/status`, data });
}

export function postPin(tagId: string, pin: string): Promise<Tag> {
  return callServer(tag, { method: 'POST', url: `/tags/${tagId}/pin`, data: { pin } });
}

export function putVendorBlock(tagId: string, vendorId: string, blocked: boolean): Promise<Tag> {
  return callServer(tag, { method: 'PUT', url: `/tags/${tagId}/blocks/${vendorId}`, data: { blocked } });
}
