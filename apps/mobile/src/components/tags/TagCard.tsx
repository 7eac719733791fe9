import { formatCents } from '@prepaid-tag/contract/money';
import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { clockTime } from '@/core/time';
import { useStatusRequests } from '@/features/tags/application/status-requests';
import { STATUS_WORDS } from '@/features/tags/domain/status-words';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Icon, IconTile } from '../base/Icon';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';
import { SpendBar } from './SpendBar';
import { StatusPill } from './StatusPill';

export function TagCard({ tag, onPress }: { tag: Tag; onPress: () => void }): ReactNode {
  const request = useStatusRequests((requests) => requests[tag.id]);
  const spending = `${formatCents(tag.spentTodayCents)} / ${formatCents(tag.dailyLimitCents)} spent today`;
  const warnings = [
    request && `${STATUS_WORDS[request.wanted].noun} not confirmed`,
    tag.pinLockedUntil && `PIN locked until ${clockTime(tag.pinLockedUntil)}`,
  ].filter((warning) => typeof warning === 'string');

  return (
    <Touch
      label={[tag.name, STATUS_WORDS[tag.status].name, spending, ...warnings].join(', ')}
      onPress={onPress}
      style={[useSurfaces().card, layout.stack]}
    >
      <View style={layout.row}>
        <IconTile name="watch-outline" tone={tag.status === 'active' ? 'accent' : 'quiet'} />
        <Summary title={tag.name} detail={spending} />
        <StatusPill status={tag.status} />
      </View>
      <SpendBar tag={tag} />
      {warnings.map((warning) => (
        <View key={warning} style={layout.tightRow}>
          <Icon name="alert-circle-outline" size={16} ink="bad" />
          <AppText variant="label" ink="bad">
            {warning}
          </AppText>
        </View>
      ))}
    </Touch>
  );
}
