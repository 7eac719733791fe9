import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { explain } from '@/core/api/failure';
import { refreshAccount, useAccountStore, useOffline } from '@/features/account/application/account-store';
import { Spinner } from '../base/Spinner';
import { EmptyState } from './EmptyState';

export interface Load {
  isError: boolean;
  isFetching: boolean;
  error: unknown;
  refetch: () => unknown;
}

function Loading({ subject }: { subject: string }): ReactNode {
  return (
    <View style={styles.loading}>
      <Spinner label={`Loading ${subject}`} />
    </View>
  );
}

/** Stands in for data that has not arrived: a spinner, or why not and a way to try again. */
export function LoadState({ subject, load }: { subject: string; load: Load }): ReactNode {
  const offline = useOffline();
  if (!load.isError || load.isFetching) return <Loading subject={subject} />;
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'quiet' : 'bad'}
      title={offline ? `Connect to see ${subject}` : `Could not load ${subject}`}
      hint={offline ? 'It will load when the connection is back.' : explain(load.error)}
      action={{ label: 'Try again', onPress: () => void load.refetch() }}
    />
  );
}

/** The same, for what comes with the account instead of from a list of its own. */
export function AccountLoadState({ subject }: { subject: string }): ReactNode {
  const isError = useAccountStore(({ reach }) => reach !== 'reached');
  return (
    <LoadState
      subject={subject}
      load={{ isError, isFetching: false, error: null, refetch: refreshAccount }}
    />
  );
}

const styles = StyleSheet.create({ loading: { padding: 28 } });
