import type { ReactNode } from 'react';
import { AppText } from '@/components/base/AppText';
import { RootedNotice } from '@/components/feedback/DeviceNotices';
import { FormPage } from '@/components/page/FormPage';
import { PinFields } from '@/components/tags/TagFields';
import { useRooted } from '@/core/device/rooted';
import { showSuccess } from '@/core/toasts';
import { useWriteForm } from '@/features/account/application/use-write-form';
import { changePin } from '@/features/tags/application/tag-writes';
import { useTag } from '@/features/tags/application/use-tag';
import { newPinForm } from '@/features/tags/domain/tag-forms';
import { leaveIfShown, type ScreenProps } from '@/navigation/routes';

export function ChangePinScreen({ navigation, route }: ScreenProps<'ChangePin'>): ReactNode {
  const tag = useTag(route.params.tagId);
  const rooted = useRooted();
  const form = useWriteForm({
    schema: newPinForm,
    initialValues: { pin: '', pinAgain: '' },
    disabled: rooted,
    async save({ pin }) {
      await changePin(tag, pin);
      showSuccess(`${tag.name} has a new PIN`);
      leaveIfShown(navigation);
    },
  });

  return (
    <FormPage title="Change PIN" form={form} submitLabel="Save PIN">
      {rooted ? (
        <RootedNotice />
      ) : (
        <>
          <AppText ink="quiet">
            Choose a new PIN for {tag.name}. To save it, you confirm that it is you with this device’s
            passcode or biometrics, or by signing in again.
          </AppText>
          <PinFields label="New PIN" field={form.field} />
        </>
      )}
    </FormPage>
  );
}
