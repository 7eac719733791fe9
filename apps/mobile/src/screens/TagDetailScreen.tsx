import { formatTagCode } from '@prepaid-tag/contract/tag-identity';
import type { TagStatus } from '@prepaid-tag/contract/tags';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { Section } from '@/components/base/Section';
import { Page } from '@/components/page/Page';
import { ActionTile } from '@/components/tags/ActionTile';
import { StatusButton } from '@/components/tags/StatusButton';
import { BlockDialog, CancelDialog } from '@/components/tags/StatusDialogs';
import { StatusPill } from '@/components/tags/StatusPill';
import { StatusRequestNotice } from '@/components/tags/StatusRequestNotice';
import { CancelledNotice, PinLockNotice } from '@/components/tags/TagNotices';
import { TagTransactions } from '@/components/tags/TagTransactions';
import { TodayCards } from '@/components/tags/TodayCards';
import { shortDate } from '@/core/time';
import { refreshAccount, useOffline } from '@/features/account/application/account-store';
import {
  refuseIfOffline,
  requestStatus,
  useStatusRequests,
} from '@/features/tags/application/status-requests';
import { useTag } from '@/features/tags/application/use-tag';
import { isLive } from '@/features/tags/domain/tag-rules';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';

const SETTINGS = [
  { screen: 'EditTag', icon: 'create-outline', label: 'Name and limit' },
  { screen: 'ChangePin', icon: 'keypad-outline', label: 'Change PIN' },
  { screen: 'VendorBlocks', icon: 'storefront-outline', label: 'Vendor blocks' },
] as const;

export function TagDetailScreen({ navigation, route: { params } }: ScreenProps<'TagDetail'>): ReactNode {
  const tag = useTag(params.tagId);
  const offline = useOffline();
  const request = useStatusRequests((requests) => requests[tag.id]);
  const scroll = useRef<ScrollView>(null);
  const [asking, setAsking] = useState<TagStatus | null>(null);
  const sending = request?.phase === 'sending' ? request.wanted : null;
  const requestNotice = request && <StatusRequestNotice tag={tag} request={request} />;

  // Another phone may have changed the tag since the last poll.
  useEffect(() => void refreshAccount(), []);

  function ask(wanted: TagStatus): void {
    if (!refuseIfOffline(wanted)) setAsking(wanted);
  }

  function send(wanted: TagStatus): void {
    scroll.current?.scrollTo({ y: 0, animated: false });
    void requestStatus(tag, wanted);
  }

  const dialog = { tag, onClose: () => setAsking(null) };
  return (
    <Page title={tag.name} aside={<StatusPill status={tag.status} />} scrollRef={scroll}>
      {isLive(tag) ? (
        <>
          {!sending && requestNotice}
          {tag.pinLockedUntil && <PinLockNotice until={tag.pinLockedUntil} />}
          <TodayCards tag={tag} />
          <StatusButton
            tag={tag}
            sending={sending}
            onBlock={() => ask('blocked')}
            onUnblock={() => send('active')}
          />
          {sending && requestNotice}
          <View style={layout.tightRow}>
            {SETTINGS.map(({ screen, ...tile }) => (
              <ActionTile
                key={screen}
                {...tile}
                disabled={offline}
                onPress={() => navigation.navigate(screen, params)}
              />
            ))}
          </View>
        </>
      ) : (
        <CancelledNotice tag={tag} />
      )}
      <TagTransactions tagId={tag.id} onSeeAll={() => navigation.navigate('History', params)} />
      <Section title="About this tag">
        <View style={[useSurfaces().row, layout.tightStack]}>
          <Fact name="Code" value={formatTagCode(tag.code)} />
          <Fact name="Linked" value={shortDate(tag.linkedAt)} />
        </View>
      </Section>
      {isLive(tag) && (
        <Button
          kind="danger"
          label="Cancel tag"
          busy={sending === 'cancelled'}
          onPress={() => ask('cancelled')}
        />
      )}
      {asking === 'blocked' && <BlockDialog {...dialog} onConfirm={() => send(asking)} />}
      {asking === 'cancelled' && <CancelDialog {...dialog} onConfirm={() => send(asking)} />}
    </Page>
  );
}
