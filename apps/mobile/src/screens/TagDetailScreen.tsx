import { PIN_TRIES } from '@prepaid-tag/contract/limits';
import { formatTagCode } from '@prepaid-tag/contract/tag-identity';
import type { TagStatus } from '@prepaid-tag/contract/tags';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Section } from '@/components/base/Section';
import { Notice } from '@/components/feedback/Notice';
import { Page } from '@/components/page/Page';
import { ActionTile } from '@/components/tags/ActionTile';
import { BlockDialog, CancelDialog } from '@/components/tags/StatusDialogs';
import { StatusPill } from '@/components/tags/StatusPill';
import { StatusRequestNotice } from '@/components/tags/StatusRequestNotice';
import { TagTransactions } from '@/components/tags/TagTransactions';
import { TodayCards } from '@/components/tags/TodayCards';
import { clockTime, shortDate } from '@/core/time';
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

export function TagDetailScreen({ navigation, route: { params } }: ScreenProps<'TagDetail'>): ReactNode {
  const tag = useTag(params.tagId);
  const offline = useOffline();
  const request = useStatusRequests((requests) => requests[tag.id]);
  const scroll = useRef<ScrollView>(null);
  const [asking, setAsking] = useState<TagStatus | null>(null);
  const sending = request?.phase === 'sending' ? request.wanted : null;

  // Another phone may have changed the tag since the last poll.
  useEffect(() => void refreshAccount(), []);

  function ask(wanted: TagStatus): void {
    if (!refuseIfOffline(wanted)) setAsking(wanted);
  }

  function send(wanted: TagStatus): void {
    setAsking(null);
    scroll.current?.scrollTo({ y: 0, animated: false });
    void requestStatus(tag, wanted);
  }

  const tile = (
    screen: 'EditTag' | 'ChangePin' | 'VendorBlocks',
  ): { disabled: boolean; onPress: () => void } => ({
    disabled: offline,
    onPress: () => navigation.navigate(screen, params),
  });
  const close = (): void => setAsking(null);

  return (
    <Page title={tag.name} aside={<StatusPill status={tag.status} />} scrollRef={scroll}>
      {isLive(tag) ? (
        <>
          {tag.pinLockedUntil && (
            <Notice
              tone="warning"
              icon="lock-closed-outline"
              title={`PIN locked until ${clockTime(tag.pinLockedUntil)}`}
              body={`A wrong PIN was entered ${PIN_TRIES} times in a row. Change the PIN to clear the lock now.`}
            />
          )}
          {request && request.phase !== 'sending' && <StatusRequestNotice tag={tag} request={request} />}
          <TodayCards tag={tag} />
          {tag.status === 'active' ? (
            <Button
              icon="pause-circle-outline"
              label={sending === 'blocked' ? 'Blocking…' : 'Temporarily block'}
              busy={sending === 'blocked'}
              onPress={() => ask('blocked')}
            />
          ) : (
            <Button
              icon="play-circle-outline"
              label={sending === 'active' ? 'Unblocking…' : 'Unblock'}
              busy={sending !== null}
              disabled={offline}
              onPress={() => send('active')}
            />
          )}
          {request?.phase === 'sending' && <StatusRequestNotice tag={tag} request={request} />}
          <View style={layout.tightRow}>
            <ActionTile icon="create-outline" label="Name and limit" {...tile('EditTag')} />
            <ActionTile icon="keypad-outline" label="Change PIN" {...tile('ChangePin')} />
            <ActionTile icon="storefront-outline" label="Vendor blocks" {...tile('VendorBlocks')} />
          </View>
        </>
      ) : (
        <Notice
          tone="quiet"
          icon="close-circle-outline"
          title={`Cancelled ${shortDate(tag.statusChangedAt)} at ${clockTime(tag.statusChangedAt)}`}
          body="This tag can never be used, unblocked or linked again."
        />
      )}
      <TagTransactions tagId={tag.id} onSeeAll={() => navigation.navigate('History', params)} />
      <Section title="Printed code" minor>
        <AppText selectable figures>
          {formatTagCode(tag.code)}
        </AppText>
      </Section>
      {isLive(tag) && (
        <>
          <Button
            kind="danger"
            label="Cancel tag"
            busy={sending === 'cancelled'}
            onPress={() => ask('cancelled')}
          />
          {asking === 'blocked' && <BlockDialog tag={tag} onConfirm={() => send(asking)} onClose={close} />}
          {asking === 'cancelled' && (
            <CancelDialog tag={tag} onConfirm={() => send(asking)} onClose={close} />
          )}
        </>
      )}
    </Page>
  );
}
