import type { PointsPage } from '@prepaid-tag/contract/points';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { countPoints, formatPoints } from '@/features/points/domain/points-words';
import { layout } from '@/theme/layout';
import { usePalette } from '@/theme/palette';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { Section } from '../base/Section';

const BAR_HEIGHT = 10;
const SHORTEST_BAR_PERCENT = 3;

/** `byVendor` comes largest first. */
export function VendorChart({ byVendor }: Pick<PointsPage, 'byVendor'>): ReactNode {
  const { card } = useSurfaces();
  const { chart, track } = usePalette();
  const [whole, setWhole] = useState(false);
  const most = byVendor[0]?.points;
  if (!most) return null;

  const toggle = byVendor.length > chart.length && (
    <Button
      kind="link"
      label={whole ? 'Show fewer' : `Show all ${byVendor.length}`}
      onPress={() => setWhole(!whole)}
    />
  );
  return (
    <Section title="By vendor" aside={toggle}>
      <View style={[card, layout.stack]}>
        {(whole ? byVendor : byVendor.slice(0, chart.length)).map(
          ({ vendorId, vendorName, points }, rank) => (
            <View
              key={vendorId}
              accessible
              role="img"
              aria-label={`${vendorName}: ${countPoints(points)}`}
              style={layout.tightStack}
            >
              <View style={layout.row}>
                <AppText style={layout.fill}>{vendorName}</AppText>
                <AppText variant="strong" figures>
                  {formatPoints(points)}
                </AppText>
              </View>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={track} />
                <Rect
                  width={`${Math.max(SHORTEST_BAR_PERCENT, (100 * points) / most)}%`}
                  height={BAR_HEIGHT}
                  rx={BAR_HEIGHT / 2}
                  fill={chart[rank % chart.length]}
                />
              </Svg>
            </View>
          ),
        )}
      </View>
    </Section>
  );
}
