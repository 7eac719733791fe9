import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { RADIUS, SPACE } from '@/theme/metrics';
import { useSurfaces } from '@/theme/surfaces';
import { AppText } from '../base/AppText';
import { Button, type ButtonProps } from '../base/Button';
import { type IconName, IconTile } from '../base/Icon';
import { Overlay } from './Overlay';

interface ConfirmDialogProps {
  icon: IconName;
  title: string;
  body: string;
  confirm: ButtonProps;
  backLabel: string;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { icon, title, body, confirm, backLabel, onClose, children } = props;
  return (
    <Overlay label={title} place="center" onClose={() => !confirm.busy && onClose()}>
      <View style={[useSurfaces().floating, styles.dialog]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[layout.stack, styles.content]}
        >
          <IconTile name={icon} tone={confirm.kind === 'danger' ? 'bad' : 'accent'} size={48} />
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText ink="quiet">{body}</AppText>
          {children}
          <View style={styles.buttons}>
            <Button {...confirm} />
            <Button kind="secondary" label={backLabel} onPress={onClose} disabled={confirm.busy} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '88%',
    maxWidth: 400,
    marginBottom: SPACE.page,
    borderRadius: RADIUS.dialog,
  },
  content: { padding: SPACE.page },
  buttons: { gap: SPACE.sm, marginTop: SPACE.xs },
});
