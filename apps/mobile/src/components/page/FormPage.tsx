import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { FormStatus } from '@/core/forms/use-form';
import { SPACE } from '@/theme/metrics';
import { Button } from '../base/Button';
import { FailureNotice } from '../feedback/Notice';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { Page } from './Page';

interface FormPageProps {
  title: string;
  form: FormStatus;
  submitLabel: string;
  children: ReactNode;
}

/** A page with one button. It asks before typed text is lost. */
export function FormPage({ title, form, submitLabel, children }: FormPageProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.submitting, ({ data }) => setLeaving(data.action));

  const footer = (
    <>
      <FailureNotice message={form.failure} />
      <Button label={submitLabel} onPress={form.submit} busy={form.submitting} disabled={form.disabled} />
    </>
  );

  function discard(action: NavigationAction): void {
    setLeaving(null);
    navigation.dispatch(action);
  }

  return (
    <Page title={title} gap={SPACE.lg} footer={footer}>
      {children}
      {leaving && (
        <ConfirmDialog
          icon="trash-outline"
          title="Discard what you typed?"
          body="It has not been saved."
          confirm={{ label: 'Discard', kind: 'danger', onPress: () => discard(leaving) }}
          backLabel="Keep editing"
          onClose={() => setLeaving(null)}
        />
      )}
    </Page>
  );
}
