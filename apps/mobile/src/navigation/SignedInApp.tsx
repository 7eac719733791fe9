import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { TransactionSheet } from '@/components/transactions/TransactionSheet';
import { useAccountStore } from '@/features/account/application/account-store';
import { SnapshotContext, useSnapshot } from '@/features/account/application/snapshot-context';
import { useAccountSync } from '@/features/account/application/use-account-sync';
import { useNotifications } from '@/features/notifications/application/use-notifications';
import { useOpenedTransaction } from '@/features/transactions/application/opened-transaction';
import { AddTagScreen } from '@/screens/AddTagScreen';
import { ChangePinScreen } from '@/screens/ChangePinScreen';
import { CloseAccountScreen } from '@/screens/CloseAccountScreen';
import { EditTagScreen } from '@/screens/EditTagScreen';
import { FirstLoadScreen } from '@/screens/FirstLoadScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { HomeScreen } from '@/screens/HomeScreen';
import { MandateFormScreen } from '@/screens/MandateFormScreen';
import { MandateScreen } from '@/screens/MandateScreen';
import { PointsScreen } from '@/screens/PointsScreen';
import { PreferencesScreen } from '@/screens/PreferencesScreen';
import { RefundScreen } from '@/screens/RefundScreen';
import { TagDetailScreen } from '@/screens/TagDetailScreen';
import { TopUpScreen } from '@/screens/TopUpScreen';
import { VendorBlocksScreen } from '@/screens/VendorBlocksScreen';
import { usePalette } from '@/theme/palette';
import type { Routes } from './routes';

const Stack = createNativeStackNavigator<Routes>();

export function SignedInApp(): ReactNode {
  const snapshot = useAccountStore((state) => state.snapshot);
  useAccountSync();
  if (!snapshot) return <FirstLoadScreen />;
  return (
    <SnapshotContext value={snapshot}>
      <Screens />
    </SnapshotContext>
  );
}

function Screens(): ReactNode {
  const { page } = usePalette();
  const opened = useOpenedTransaction();
  useNotifications(useSnapshot().account.id);

  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ animation: 'none' }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="Points" component={PointsScreen} />
          <Stack.Screen name="Settings" component={PreferencesScreen} />
        </Stack.Group>
        <Stack.Screen name="AddTag" component={AddTagScreen} />
        <Stack.Screen name="TagDetail" component={TagDetailScreen} />
        <Stack.Screen name="EditTag" component={EditTagScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="VendorBlocks" component={VendorBlocksScreen} />
        <Stack.Screen name="TopUp" component={TopUpScreen} />
        <Stack.Screen name="Mandate" component={MandateScreen} />
        <Stack.Screen name="MandateForm" component={MandateFormScreen} />
        <Stack.Screen name="Refund" component={RefundScreen} />
        <Stack.Screen name="CloseAccount" component={CloseAccountScreen} />
      </Stack.Navigator>
      {opened && <TransactionSheet {...opened} />}
    </NavigationContainer>
  );
}
