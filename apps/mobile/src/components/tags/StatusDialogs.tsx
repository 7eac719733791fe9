import type { Tag } from '@prepaid-tag/contract/tags';
import { type ReactNode, useState } from 'react';
import { useForm } from '@/core/forms/use-form';
import { cancelForm } from '@/features/tags/domain/tag-forms';
import { TextField } from '../inputs/TextField';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

const DOUBLE_TAP_MS = 600;

interface StatusDialogProps {
  tag: Tag;
  onConfirm: () => void;
  onClose: () => void;
}

/** Sends at once, but closes a moment later: the second tap of a double tap could land on Unblock beneath. */
function useConfirmation({ onConfirm, onClose }: StatusDialogProps): { busy: boolean; confirm: () => void } {
  const [busy, setBusy] = useState(false);
  function confirm(): void {
    if (busy) return;
    setBusy(true);
    onConfirm();
    setTimeout(onClose, DOUBLE_TAP_MS);
  }
  return { busy, confirm };
}

export function BlockDialog(props: StatusDialogProps): ReactNode {
  const { busy, confirm } = useConfirmation(props);
  return (
    <ConfirmDialog
      icon="pause-circle-outline"
      title={`Block ${props.tag.name}?`}
      body="Every purchase with this tag will be declined until you unblock it."
      confirm={{ label: 'Block tag', busy, onPress: confirm }}
      backLabel="Not now"
      onClose={props.onClose}
    />
  );
}

export function CancelDialog(props: StatusDialogProps): ReactNode {
  const { busy, confirm } = useConfirmation(props);
  const form = useForm({
    schema: cancelForm(props.tag),
    initialValues: { name: '' },
    save: async () => confirm(),
  });
  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title={`Cancel ${props.tag.name}?`}
      body="This is final. The tag can never be used or linked again. Your balance and points stay."
      confirm={{ label: 'Cancel tag for good', kind: 'danger', busy, onPress: form.submit }}
      backLabel="Keep tag"
      onClose={props.onClose}
    >
      <TextField label="Type the tag's name to confirm" field={form.field('name')} autoCapitalize="none" />
    </ConfirmDialog>
  );
}
