import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { type IconName, IconTile } from '../base/Icon';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} size={56} />
      <View style={styles.words}>
        <AppText variant="heading" centred>
          {title}
        </AppText>
        <AppText ink="quiet" centred>
          {hint}
        </AppText>
      </View>
      {action && <Button kind="secondary" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.lg, paddingHorizontal: SPACE.sm },
  words: { gap: SPACE.xs, width: '100%', maxWidth: 320 },
});
