import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { useForm } from '@/core/forms/use-form';
import { cancelForm } from '@/features/tags/domain/tag-forms';
import { TextField } from '../inputs/TextField';
import { ConfirmDialog } from '../overlays/ConfirmDialog';

interface StatusDialogProps {
  tag: Tag;
  onConfirm: () => void;
  onClose: () => void;
}

export function BlockDialog({ tag, onConfirm, onClose }: StatusDialogProps): ReactNode {
  return (
    <ConfirmDialog
      icon="pause-circle-outline"
      title={`Block ${tag.name}?`}
      body="Every purchase with this tag will be declined until you unblock it."
      confirm={{ label: 'Block tag', onPress: onConfirm }}
      backLabel="Not now"
      onClose={onClose}
    />
  );
}

export function CancelDialog({ tag, onConfirm, onClose }: StatusDialogProps): ReactNode {
  const form = useForm({
    schema: cancelForm(tag),
    initialValues: { name: '' },
    save: async () => onConfirm(),
  });
  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title={`Cancel ${tag.name}?`}
      body="This is final. The tag can never be used or linked again. Your balance and points stay."
      confirm={{ label: 'Cancel tag for good', kind: 'danger', onPress: form.submit }}
      backLabel="Keep tag"
      onClose={onClose}
    >
      <TextField label="Type the tag's name to confirm" field={form.field('name')} autoCapitalize="none" />
    </ConfirmDialog>
  );
}
