import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { AppText } from '../base/AppText';

interface FieldWords {
  label?: string;
  hint?: string;
  error?: string;
}

export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldWords & { children: ReactNode }): ReactNode {
  return (
    <View style={layout.tightStack}>
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? (
        <AppText key="error" role="alert" aria-live="polite" variant="caption" ink="bad">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="caption" ink="quiet">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
