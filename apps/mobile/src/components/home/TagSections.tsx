import { MAX_LIVE_TAGS } from '@prepaid-tag/contract/limits';
import type { Tag } from '@prepaid-tag/contract/tags';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { shortDate } from '@/core/time';
import { useOffline } from '@/features/account/application/account-store';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { LinkRow } from '../base/LinkRow';
import { Section } from '../base/Section';
import { EmptyState } from '../feedback/EmptyState';
import { TagCard } from '../tags/TagCard';

interface TagListProps {
  tags: Tag[];
  onOpen: (tagId: string) => void;
}

export function LiveTags({ tags, onOpen, onAdd }: TagListProps & { onAdd: () => void }): ReactNode {
  const { card } = useSurfaces();
  const offline = useOffline();
  const count = <AppText variant="caption" ink="quiet">{`${tags.length} of ${MAX_LIVE_TAGS}`}</AppText>;

  return (
    <Section title="Tags" aside={count}>
      {tags.map((tag) => (
        <TagCard key={tag.id} tag={tag} onPress={() => onOpen(tag.id)} />
      ))}
      {tags.length === 0 && (
        <View style={card}>
          <EmptyState
            icon="watch-outline"
            title="No tags linked yet"
            hint="Link a tag or bracelet, then give it a daily limit and a PIN."
            action={{ label: 'Add tag', icon: 'add', disabled: offline, onPress: onAdd }}
          />
        </View>
      )}
    </Section>
  );
}

export function CancelledTags({ tags, onOpen }: TagListProps): ReactNode {
  const [shown, setShown] = useState(false);
  if (tags.length === 0) return null;

  const toggle = (
    <Button kind="link" label={shown ? 'Hide' : `Show ${tags.length}`} onPress={() => setShown(!shown)} />
  );
  return (
    <Section title="Cancelled tags" aside={toggle}>
      {shown &&
        tags.map(({ id, name, statusChangedAt }) => (
          <LinkRow
            key={id}
            icon="watch-outline"
            tone="quiet"
            title={name}
            detail={`Cancelled ${shortDate(statusChangedAt)}`}
            onPress={() => onOpen(id)}
          />
        ))}
    </Section>
  );
}
