import type { ReactNode } from 'react';
import { AccountLoadState } from '@/components/feedback/LoadState';
import { NotificationsOffNotice, RootedNotice } from '@/components/feedback/DeviceNotices';
import { HangingHeader } from '@/components/home/HangingHeader';
import { CancelledTags, LiveTags } from '@/components/home/TagSections';
import { WalletCard } from '@/components/home/WalletCard';
import { Page } from '@/components/page/Page';
import { RecentTransactions } from '@/components/transactions/RecentTransactions';
import { useSnapshot } from '@/features/account/application/snapshot-context';
import { isLive } from '@/features/tags/domain/tag-rules';
import type { ScreenProps } from '@/navigation/routes';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { account, activity } = useSnapshot();
  const openTag = (tagId: string): void => navigation.navigate('TagDetail', { tagId });

  return (
    <Page title={<HangingHeader />}>
      <RootedNotice />
      <NotificationsOffNotice />
      <WalletCard onTopUp={() => navigation.navigate('TopUp')} />
      <LiveTags
        tags={account.tags.filter(isLive)}
        onOpen={openTag}
        onAdd={() => navigation.navigate('AddTag')}
      />
      <RecentTransactions
        transactions={activity?.recent}
        standIn={<AccountLoadState subject="your transactions" />}
        onSeeAll={() => navigation.navigate('History')}
      />
      <CancelledTags tags={account.tags.filter((tag) => !isLive(tag))} onOpen={openTag} />
    </Page>
  );
}
