import { formatAud } from '@prepaid-tag/contract/money';
import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Amount } from '../base/Amount';
import { Figure } from '../base/Figure';
import { SpendBar } from './SpendBar';

export function TodayCards({ tag }: { tag: Tag }): ReactNode {
  const { card } = useSurfaces();
  const facts = { 'Spent today': tag.spentTodayCents, 'Daily limit': tag.dailyLimitCents };
  return (
    <>
      <View style={[card, layout.stack]}>
        <Figure name="Remaining today">
          <Amount cents={tag.remainingTodayCents} />
        </Figure>
        <SpendBar tag={tag} />
      </View>
      <View style={[layout.wrap, styles.facts]}>
        {Object.entries(facts).map(([name, cents]) => (
          <View key={name} style={[card, styles.fact]}>
            <Figure name={name}>
              <AppText variant="heading" figures>
                {formatAud(cents)}
              </AppText>
            </Figure>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.md },
  fact: { flexGrow: 1, flexBasis: 130, paddingVertical: SPACE.md },
});
