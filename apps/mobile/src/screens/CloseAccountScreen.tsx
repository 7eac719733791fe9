import { formatAud } from '@prepaid-tag/contract/money';
import type { ReactNode } from 'react';
import { AppText } from '@/components/base/AppText';
import { Section } from '@/components/base/Section';
import { Notice } from '@/components/feedback/Notice';
import { ConfirmedAction } from '@/components/overlays/ConfirmedAction';
import { Page } from '@/components/page/Page';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { closeAccount } from '@/features/account/application/signing-in';
import { pendingCents } from '@/features/banking/domain/pending';
import type { ScreenProps } from '@/navigation/routes';

const MET = { tone: 'good', icon: 'checkmark-circle-outline' } as const;

export function CloseAccountScreen({ navigation }: ScreenProps<'CloseAccount'>): ReactNode {
  const { account, activity } = useSnapshot();
  const pending = pendingCents(activity, 'topup');

  const action = (
    <ConfirmedAction
      kind="danger"
      label="Delete account"
      disabled={account.balanceCents > 0 || pending > 0}
      icon="trash-outline"
      question="Delete your account?"
      consequence="Every tag is cancelled for good and your points are lost. This cannot be undone."
      act={() => closeAccount(account.id)}
    />
  );
  return (
    <Page title="Delete account" footer={action}>
      <AppText>
        Deleting cancels all your tags, ends your points and signs you out everywhere. Your email, tag names
        and bank details are erased. A refund that you have already requested is still paid.
      </AppText>
      <Section title="Before you can delete" minor>
        {account.balanceCents > 0 ? (
          <Notice
            tone="warning"
            title={`Your balance is ${formatAud(account.balanceCents)}`}
            body="It must be zero. Spend it, or request a refund."
            actions={[{ label: 'Request a refund', onPress: () => navigation.navigate('Refund') }]}
          />
        ) : (
          <Notice {...MET} title="Your balance is zero" />
        )}
        {pending > 0 ? (
          <Notice
            tone="warning"
            title={`${formatAud(pending)} of top-ups is pending`}
            body="Wait for the bank to finish."
          />
        ) : (
          <Notice {...MET} title="No top-up is pending" />
        )}
      </Section>
    </Page>
  );
}
