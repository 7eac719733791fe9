import { MAX_LIVE_TAGS } from '@prepaid-tag/contract/limits';
import { type ReactNode, useState } from 'react';
import { EmptyState } from '@/components/feedback/EmptyState';
import { FormPage } from '@/components/page/FormPage';
import { Page } from '@/components/page/Page';
import { NameAndLimitFields, PinFields } from '@/components/tags/TagFields';
import { TagIdentityFields } from '@/components/tags/TagIdentityFields';
import { isRefusal } from '@/core/api/failure';
import { showSuccess } from '@/core/toasts';
import { useWriteForm } from '@/features/account/application/use-write-form';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { linkTag } from '@/features/tags/application/tag-writes';
import { linkForm } from '@/features/tags/domain/tag-forms';
import { isAtCap } from '@/features/tags/domain/tag-rules';
import type { ScreenProps } from '@/navigation/routes';

export function AddTagScreen({ navigation }: ScreenProps<'AddTag'>): ReactNode {
  const { tags } = useSnapshot().account;
  const [tagsAtStart] = useState(tags);

  const form = useWriteForm({
    schema: linkForm,
    initialValues: { tagUid: '', code: '', name: '', dailyLimitCents: '', pin: '', pinAgain: '' },
    async save(link) {
      const { tag, byEarlierTry } = await linkTag(link, tagsAtStart);
      showSuccess(
        `${tag.name} is linked`,
        byEarlierTry ? 'It has the limit and PIN of your earlier try.' : '',
      );
      if (navigation.isFocused()) navigation.replace('TagDetail', { tagId: tag.id });
    },
    fieldToBlame(error, { tagUid }) {
      if (!isRefusal(error, 'unknown_code', 'tag_cancelled', 'tag_already_linked')) return null;
      return tagUid ? 'tagUid' : 'code';
    },
  });

  if (isAtCap(tags) && !form.dirty) {
    return (
      <Page title="Add tag">
        <EmptyState
          icon="watch-outline"
          title={`The maximum of ${MAX_LIVE_TAGS} tags is reached`}
          hint="To free a place, open a tag that you no longer use and cancel it. Blocked tags still count."
          action={{ label: 'See my tags', onPress: () => navigation.popTo('Home') }}
        />
      </Page>
    );
  }
  return (
    <FormPage title="Add tag" form={form} submitLabel="Link tag">
      <TagIdentityFields tagUid={form.field('tagUid')} code={form.field('code')} />
      <NameAndLimitFields field={form.field} />
      <PinFields label="PIN" field={form.field} />
    </FormPage>
  );
}
