import type { ReactNode } from 'react';
import { AccountLoadState } from '@/components/feedback/LoadState';
import { BarePage } from '@/components/page/BarePage';

/** For a holder who is signed in on a device that has lost its stored copy. */
export function FirstLoadScreen(): ReactNode {
  return (
    <BarePage>
      <AccountLoadState subject="your account" />
    </BarePage>
  );
}
