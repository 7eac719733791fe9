import { CURRENCY } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Figure } from '@/components/base/Figure';
import { IconTile } from '@/components/base/Icon';
import { Section } from '@/components/base/Section';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ListPage } from '@/components/page/ListPage';
import { PointsRow } from '@/components/points/PointsRow';
import { VendorChart } from '@/components/points/VendorChart';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { usePoints } from '@/features/points/application/use-points';
import { formatPoints } from '@/features/points/domain/points-words';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';

export function PointsScreen(): ReactNode {
  const { card } = useSurfaces();
  const { pointsBalance } = useSnapshot().account;
  const load = usePoints();
  const entries = load.data?.entries ?? [];

  const header = (
    <>
      <View style={[card, layout.tightStack]}>
        <View style={layout.ends}>
          <Figure name="Points balance">
            <AppText variant="display" figures maxFontSizeMultiplier={1.3}>
              {formatPoints(pointsBalance)}
            </AppText>
          </Figure>
          <IconTile name="star" size={48} />
        </View>
        <AppText ink="quiet">1 point per whole {CURRENCY} spent at any participating vendor.</AppText>
      </View>
      <VendorChart byVendor={load.data?.byVendor ?? []} />
      {entries.length > 0 && <Section title="Points history" />}
    </>
  );

  return (
    <ListPage
      title="Points"
      subject="your points history"
      load={load}
      items={entries}
      header={header}
      renderRow={(entry) => <PointsRow entry={entry} />}
      empty={
        <EmptyState
          icon="star-outline"
          title="No points yet"
          hint="Pay with any of your tags to start earning."
        />
      }
    />
  );
}
