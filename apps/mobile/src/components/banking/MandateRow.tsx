import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { useMandate } from '@/features/banking/application/mandate';
import type { Navigation } from '@/navigation/routes';
import { LinkRow } from '../base/LinkRow';

export function MandateRow(): ReactNode {
  const navigation = useNavigation<Navigation>();
  const { mandateId } = useSnapshot().account;
  const { data } = useMandate(mandateId);
  const state = mandateId ? 'Set up' : 'Not set up';
  return (
    <LinkRow
      icon="business-outline"
      title="Bank debit"
      detail={data ? `${data.accountName}, ending ${data.last3}` : state}
      onPress={() => navigation.navigate('Mandate')}
    />
  );
}
