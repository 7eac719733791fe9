import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MandateRow } from '@/components/banking/MandateRow';
import { Button } from '@/components/base/Button';
import { IconTile } from '@/components/base/Icon';
import { LinkRow } from '@/components/base/LinkRow';
import { Section } from '@/components/base/Section';
import { Summary } from '@/components/base/Summary';
import { Page } from '@/components/page/Page';
import { NotificationSetting } from '@/components/settings/NotificationSetting';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { signOut } from '@/features/account/application/signing-in';
import type { ScreenProps } from '@/navigation/routes';
import { layout } from '@/theme/layout';
import { useSurfaces } from '@/theme/surfaces';

export function PreferencesScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { id, email } = useSnapshot().account;
  return (
    <Page title="Settings">
      <Section title="Account" minor>
        <View style={[useSurfaces().row, layout.stack]}>
          <View accessible style={layout.row}>
            <IconTile name="person-outline" />
            <Summary title="Signed in" detail={email} />
          </View>
          <Button
            kind="secondary"
            compact
            icon="log-out-outline"
            label="Sign out"
            onPress={() => signOut(id)}
          />
        </View>
      </Section>
      <Section title="Notifications" minor>
        <NotificationSetting />
      </Section>
      <Section title="Money" minor>
        <MandateRow />
        <LinkRow
          icon="arrow-up"
          title="Request a refund"
          detail="Send the balance back to your bank"
          onPress={() => navigation.navigate('Refund')}
        />
      </Section>
      <Section title="Leaving" minor>
        <LinkRow
          icon="trash-outline"
          tone="bad"
          title="Delete account"
          detail="Needs a zero balance"
          onPress={() => navigation.navigate('CloseAccount')}
        />
      </Section>
    </Page>
  );
}
