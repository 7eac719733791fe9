import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import {
  dismissStatusRequest,
  requestStatus,
  type StatusRequest,
} from '@/features/tags/application/status-requests';
import { STATUS_WORDS } from '@/features/tags/domain/status-words';
import { Notice } from '../feedback/Notice';

export function StatusRequestNotice({ tag, request }: { tag: Tag; request: StatusRequest }): ReactNode {
  const { wanted } = request;
  const { noun, done } = STATUS_WORDS[wanted];
  const retry = { label: 'Try again', onPress: () => void requestStatus(tag, wanted) };

  if (request.phase === 'sending') {
    return (
      <Notice
        tone="warning"
        icon="time-outline"
        title="Waiting for the server"
        body={`The tag is not ${done} yet.`}
      />
    );
  }
  if (request.phase === 'refused') {
    const dismiss = { label: 'OK', onPress: () => dismissStatusRequest(tag.id) };
    return <Notice tone="bad" title={`The tag is not ${done}`} body={request.reason} actions={[dismiss]} />;
  }
  if (wanted === 'active') {
    // A new block raises the version, so the unblock can no longer take effect if it is still on its way.
    const keepBlocked = { label: 'Keep it blocked', onPress: () => void requestStatus(tag, 'blocked') };
    const body = 'The tag may still be blocked, or may start working.';
    return <Notice tone="bad" title={`${noun} not confirmed`} body={body} actions={[retry, keepBlocked]} />;
  }
  const body = 'The tag may still work. Check your connection and try again.';
  return <Notice tone="bad" title={`${noun} not confirmed`} body={body} actions={[retry]} />;
}
