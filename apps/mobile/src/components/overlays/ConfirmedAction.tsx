import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { explain } from '@/core/api/failure';
import { useOffline } from '@/features/account/application/account-store';
import { Button, type ButtonProps } from '../base/Button';
import type { IconName } from '../base/Icon';
import { FailureNotice } from '../feedback/Notice';
import { ConfirmDialog } from './ConfirmDialog';

interface ConfirmedActionProps extends Pick<ButtonProps, 'label' | 'kind' | 'disabled'> {
  icon: IconName;
  question: string;
  consequence: string;
  act: () => Promise<void>;
}

/** A button for a write that asks first. A failure shows in the dialog, where it can be tried again. */
export function ConfirmedAction(props: ConfirmedActionProps): ReactNode {
  const { label, kind, disabled, icon, question, consequence, act } = props;
  const offline = useOffline();
  const [asking, setAsking] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: act,
    onSuccess: () => setAsking(false),
  });

  function ask(): void {
    reset();
    setAsking(true);
  }

  return (
    <>
      <Button label={label} kind={kind} disabled={disabled || offline} onPress={ask} />
      {asking && (
        <ConfirmDialog
          icon={icon}
          title={question}
          body={consequence}
          confirm={{ label, kind, busy: isPending, disabled: offline, onPress: mutate }}
          backLabel="Not now"
          onClose={() => setAsking(false)}
        >
          <FailureNotice message={error && explain(error)} />
        </ConfirmDialog>
      )}
    </>
  );
}
