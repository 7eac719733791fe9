import type { Tag, TagStatus } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { useOffline } from '@/features/account/application/account-store';
import { Button } from '../base/Button';

interface StatusButtonProps {
  tag: Tag;
  /** The status that is on its way to the server. */
  sending: TagStatus | null;
  onBlock: () => void;
  onUnblock: () => void;
}

/** Block stays pressable offline, so that it can say why it cannot work. */
export function StatusButton({ tag, sending, onBlock, onUnblock }: StatusButtonProps): ReactNode {
  const offline = useOffline();
  return tag.status === 'active' ? (
    <Button
      icon="pause-circle-outline"
      label={sending === 'blocked' ? 'Blocking…' : 'Temporarily block'}
      busy={sending === 'blocked'}
      onPress={onBlock}
    />
  ) : (
    <Button
      icon="play-circle-outline"
      label={sending === 'active' ? 'Unblocking…' : 'Unblock'}
      busy={sending !== null}
      disabled={offline}
      onPress={onUnblock}
    />
  );
}
