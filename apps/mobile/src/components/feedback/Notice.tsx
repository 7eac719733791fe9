import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { type Tone, usePalette } from '@/theme/palette';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { Icon, type IconName } from '../base/Icon';

interface NoticeProps {
  tone: Tone;
  icon?: IconName;
  title: string;
  body?: string;
  actions?: ButtonProps[];
}

export function Notice({
  tone,
  icon = 'alert-circle-outline',
  title,
  body,
  actions,
}: NoticeProps): ReactNode {
  const urgent = tone === 'bad';
  useEffect(() => {
    if (urgent) AccessibilityInfo.announceForAccessibility(title);
  }, [urgent, title]);

  return (
    <View
      role={urgent ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: usePalette().tint[tone] }]}
    >
      <Icon name={icon} ink={tone} />
      <View style={[layout.fill, styles.words]}>
        <AppText variant="label">{title}</AppText>
        {body && <AppText variant="caption">{body}</AppText>}
        {actions && (
          <View style={[layout.wrap, styles.actions]}>
            {actions.map((action) => (
              <Button key={action.label} kind="secondary" compact {...action} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

export function FailureNotice({ message }: { message: string | null }): ReactNode {
  return message && <Notice tone="bad" title={message} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: SPACE.md, borderRadius: RADIUS.row },
  words: { gap: 2, paddingTop: 1 },
  actions: { marginTop: SPACE.sm },
});
