import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Mark } from '@/components/base/Mark';
import { FailureNotice, Notice } from '@/components/feedback/Notice';
import { BarePage } from '@/components/page/BarePage';
import { explain } from '@/core/api/failure';
import { useSessionStore } from '@/core/auth/session-store';
import { signIn } from '@/features/account/application/signing-in';
import { layout } from '@/theme/layout';

export function SignInScreen(): ReactNode {
  const farewell = useSessionStore((state) => state.farewell);
  const { mutate, isPending, error } = useMutation({ mutationFn: signIn });

  return (
    <BarePage>
      <View style={[layout.centred, layout.stack, styles.welcome]}>
        <Mark size={80} />
        <AppText role="heading" variant="display" centred maxFontSizeMultiplier={1.3}>
          Prepaid Tag
        </AppText>
        <AppText ink="quiet" centred>
          One balance for all your tags, with points at every vendor.
        </AppText>
      </View>
      {farewell && <Notice tone="warning" icon="information-circle-outline" title={farewell} />}
      <FailureNotice message={error && explain(error)} />
      <Button label={error ? 'Try again' : 'Continue'} busy={isPending} onPress={mutate} />
      <AppText variant="caption" ink="quiet" centred>
        Sign in or create an account on the next page.
      </AppText>
    </BarePage>
  );
}

const styles = StyleSheet.create({ welcome: { marginBottom: 28 } });
