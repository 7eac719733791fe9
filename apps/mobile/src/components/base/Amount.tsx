import { CURRENCY, formatCents } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** A screen's main figure. */
export function Amount({ cents }: { cents: number }): ReactNode {
  return (
    <AppText variant="display" figures maxFontSizeMultiplier={1.3}>
      <AppText variant="strong" ink="quiet" style={styles.currency}>
        {CURRENCY}
      </AppText>{' '}
      {formatCents(cents)}
    </AppText>
  );
}

// On a phone, nested text would otherwise give the whole line its own smaller height.
const styles = StyleSheet.create({ currency: { lineHeight: undefined, letterSpacing: 0 } });
