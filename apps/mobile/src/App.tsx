import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Toasts } from './components/feedback/Toasts';
import { GestureRoot } from './components/page/GestureRoot';
import { queryClient } from './core/api/query-client';
import { useSessionStore } from './core/auth/session-store';
import { checkRooted } from './core/device/rooted';
import { restoreSession } from './features/account/application/signing-in';
import { SignedInApp } from './navigation/SignedInApp';
import { SignInScreen } from './screens/SignInScreen';
import { useFontsReady } from './theme/fonts';
import { useSurfaces } from './theme/surfaces';

export function App(): ReactNode {
  const fontsReady = useFontsReady();
  const signedIn = useSessionStore(({ token }) => token !== null);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void checkRooted();
    void restoreSession().finally(() => setRestored(true));
  }, []);

  return (
    <GestureRoot style={useSurfaces().page}>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          {fontsReady && restored && (signedIn ? <SignedInApp /> : <SignInScreen />)}
        </QueryClientProvider>
        <Toasts />
        <StatusBar style="auto" />
      </SafeAreaProvider>
    </GestureRoot>
  );
}
