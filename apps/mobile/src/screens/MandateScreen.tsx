import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/base/Button';
import { Fact } from '@/components/base/Fact';
import { EmptyState } from '@/components/feedback/EmptyState';
import { LoadState } from '@/components/feedback/LoadState';
import { ConfirmedAction } from '@/components/overlays/ConfirmedAction';
import { Page } from '@/components/page/Page';
import { useOffline } from '@/features/account/application/account-store';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { cancelMandate, useMandate } from '@/features/banking/application/mandate';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';

export function MandateScreen({ navigation }: ScreenProps<'Mandate'>): ReactNode {
  const { card } = useSurfaces();
  const { mandateId } = useSnapshot().account;
  const load = useMandate(mandateId);
  const openForm = { disabled: useOffline(), onPress: () => navigation.navigate('MandateForm') };

  if (mandateId === null) {
    return (
      <Page title="Bank debit">
        <EmptyState
          icon="business-outline"
          title="No bank debit mandate"
          hint="A mandate lets us debit your bank account when you ask for a top-up."
          action={{ label: 'Set up bank debit', ...openForm }}
        />
      </Page>
    );
  }
  return (
    <Page title="Bank debit">
      {load.data ? (
        <View style={[card, layout.stack]}>
          <Fact name="Account name" value={load.data.accountName} />
          <Fact name="Account number" value={`Ending ${load.data.last3}`} />
        </View>
      ) : (
        <LoadState subject="your mandate" load={load} />
      )}
      <AppText ink="quiet">This account is debited only when you ask for a top-up.</AppText>
      <Button kind="secondary" label="Use another account" {...openForm} />
      <ConfirmedAction
        kind="danger"
        label="Cancel mandate"
        icon="business-outline"
        question="Cancel the mandate?"
        consequence="You cannot top up until you set up a new one. A top-up that is already pending still goes ahead."
        act={cancelMandate}
      />
    </Page>
  );
}
