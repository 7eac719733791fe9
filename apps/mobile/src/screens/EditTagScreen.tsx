import { formatCents } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { FormPage } from '@/components/page/FormPage';
import { NameAndLimitFields } from '@/components/tags/TagFields';
import { showSuccess } from '@/core/toasts';
import { useWriteForm } from '@/features/account/application/use-write-form';
import { editTag } from '@/features/tags/application/tag-writes';
import { useTag } from '@/features/tags/application/use-tag';
import { nameAndLimitForm } from '@/features/tags/domain/tag-forms';
import { leaveIfShown, type ScreenProps } from '@/navigation/routes';

export function EditTagScreen({ navigation, route }: ScreenProps<'EditTag'>): ReactNode {
  const tag = useTag(route.params.tagId);
  const form = useWriteForm({
    schema: nameAndLimitForm,
    initialValues: { name: tag.name, dailyLimitCents: formatCents(tag.dailyLimitCents) },
    async save(edit) {
      await editTag(tag.id, edit);
      showSuccess(`${edit.name} is saved`);
      leaveIfShown(navigation);
    },
  });

  return (
    <FormPage title="Name and limit" form={form} submitLabel="Save">
      <NameAndLimitFields field={form.field} />
    </FormPage>
  );
}
