import type { Tag, TagStatus } from '@prepaid-tag/contract/tags';
import { create } from 'zustand';
import { explain, failedAs, isRefusal } from '@/core/api/failure';
import { endSession, EXPIRED_WORDS, onSessionEnd, useSessionStore } from '@/core/auth/session-store';
import { showSuccess, showToast } from '@/core/toasts';
import {
  acceptTag,
  heldAccount,
  isCertainlyOffline,
  refreshAccount,
  useAccountStore,
} from '@/features/account/application/account-store';
import { STATUS_WORDS } from '../domain/status-words';
import { postStatus } from '../infrastructure/tag-calls';

const NOTHING_QUEUED = 'Nothing was sent, and nothing will be sent later.';

type Progress = { phase: 'sending' | 'unconfirmed' } | { phase: 'refused'; reason: string };

/** A block, unblock or cancel that the server has not confirmed. It is only ever shown, never sent again by itself. */
export type StatusRequest = Progress & { wanted: TagStatus; fromVersion: number };

/** By tag id. Kept outside the screens, so that a warning outlives the screen on which it arose. */
export const useStatusRequests = create<Partial<Record<string, StatusRequest>>>(() => ({}));

function requestFor(tagId: string): StatusRequest | undefined {
  return useStatusRequests.getState()[tagId];
}

export function dismissStatusRequest(tagId: string): void {
  useStatusRequests.setState({ [tagId]: undefined });
}

/** Says so at once where a request could not be sent, before the holder is asked to confirm it. */
export function refuseIfOffline(wanted: TagStatus): boolean {
  if (!isCertainlyOffline()) return false;
  showToast({
    type: 'error',
    title: `Connect to ${STATUS_WORDS[wanted].verb} this tag`,
    body: NOTHING_QUEUED,
  });
  return true;
}

export async function requestStatus(tag: Tag, wanted: TagStatus): Promise<void> {
  const earlier = requestFor(tag.id);
  if (earlier?.phase === 'sending' && earlier.wanted === wanted) return;
  if (refuseIfOffline(wanted)) return;

  const request: StatusRequest = { phase: 'sending', wanted, fromVersion: tag.version };
  const isStillOpen = (): boolean => requestFor(tag.id) === request;
  useStatusRequests.setState({ [tag.id]: request });

  let progress: Progress;
  try {
    // The version keeps an unblock that arrives late from undoing a newer block.
    acceptTag(
      await postStatus(tag.id, { status: wanted, ...(wanted === 'active' && { ifVersion: tag.version }) }),
    );
    // Normally that has settled the request. It is still open where a later change overtook the answer.
    progress = { phase: 'refused', reason: 'This tag was changed from somewhere else straight afterwards.' };
  } catch (error) {
    if (failedAs(error, 'signed_out')) return;
    progress = isRefusal(error) ? { phase: 'refused', reason: explain(error) } : { phase: 'unconfirmed' };
    void refreshAccount();
  }
  if (isStillOpen()) useStatusRequests.setState({ [tag.id]: { ...request, ...progress } });
}

// The one place that calls a request done: when the server's word on the tag, by answer or by reload, shows it.
useAccountStore.subscribe(() => {
  for (const tag of heldAccount()?.tags ?? []) {
    const request = requestFor(tag.id);
    if (!request) continue;
    const done = tag.version > request.fromVersion && tag.status === request.wanted;
    if (done || tag.status === 'cancelled') dismissStatusRequest(tag.id);
    if (done) showSuccess(`${tag.name} is ${STATUS_WORDS[request.wanted].done}`);
  }
});

// A holder who is thrown out in the middle of a block must not walk away thinking that it worked.
onSessionEnd(() => {
  const open = Object.values(useStatusRequests.getState()).find(Boolean);
  useStatusRequests.setState({}, true);
  if (!open || useSessionStore.getState().farewell !== EXPIRED_WORDS) return;
  const noun = STATUS_WORDS[open.wanted].noun.toLowerCase();
  endSession(
    `Your sign-in expired before the ${noun} was confirmed. Sign in and check the tag: it may still work.`,
  );
});
