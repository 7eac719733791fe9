import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACE } from '@/theme/metrics';
import { type Load, LoadState } from '../feedback/LoadState';
import { PageFrame } from './PageFrame';
import { usePageScroll } from './use-page-scroll';

interface PagedLoad extends Load {
  data: unknown;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

interface ListPageProps<Item> {
  title: string;
  /** What is listed, as in "Could not load …". */
  subject: string;
  load: PagedLoad;
  items: Item[];
  renderRow: (item: Item) => ReactElement;
  /** Stays in view above the list. */
  toolbar?: ReactNode;
  header?: ReactNode;
  empty: ReactNode;
}

/** A page whose rows are drawn, and further pages fetched, only as they come near the screen. */
export function ListPage<Item extends { id: string }>(props: ListPageProps<Item>): ReactNode {
  const { title, subject, load, items, renderRow, toolbar, header, empty } = props;
  const complete = load.data !== undefined && !load.hasNextPage;
  const loadMore = (): unknown => load.fetchNextPage?.();
  const retry = load.isFetchNextPageError ? loadMore : load.refetch;

  return (
    <PageFrame title={title}>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <FlatList
        {...usePageScroll(SPACE.sm)}
        data={items}
        renderItem={({ item }) => renderRow(item)}
        initialNumToRender={12}
        windowSize={7}
        onEndReached={() => load.hasNextPage && !load.isFetching && !load.isError && loadMore()}
        ListHeaderComponent={header ? <View style={[layout.stack, styles.header]}>{header}</View> : null}
        ListFooterComponent={
          <>
            {complete && items.length === 0 && empty}
            {!complete && <LoadState subject={subject} load={{ ...load, refetch: retry }} />}
          </>
        }
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: SPACE.xs },
  toolbar: { paddingHorizontal: SPACE.page, paddingVertical: SPACE.xs, marginBottom: SPACE.xs },
});
