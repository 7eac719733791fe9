import type { ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '@/theme/metrics';
import { PageFrame, type PageFrameProps } from './PageFrame';
import { usePageScroll } from './use-page-scroll';

interface PageProps extends PageFrameProps {
  scrollRef?: Ref<ScrollView>;
  gap?: number;
}

export function Page({ scrollRef, gap = SPACE.md, children, ...frame }: PageProps): ReactNode {
  return (
    <PageFrame {...frame}>
      <ScrollView ref={scrollRef} {...usePageScroll(gap)}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}
