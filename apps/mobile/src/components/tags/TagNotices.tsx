import { PIN_TRIES } from '@prepaid-tag/contract/limits';
import type { Tag } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { clockTime, shortDate } from '@/core/time';
import { Notice } from '../feedback/Notice';

export function PinLockNotice({ until }: { until: string }): ReactNode {
  return (
    <Notice
      tone="warning"
      icon="lock-closed-outline"
      title={`PIN locked until ${clockTime(until)}`}
      body={`A wrong PIN was entered ${PIN_TRIES} times in a row. Change the PIN to clear the lock now.`}
    />
  );
}

export function CancelledNotice({ tag: { statusChangedAt } }: { tag: Tag }): ReactNode {
  return (
    <Notice
      tone="quiet"
      icon="close-circle-outline"
      title={`Cancelled ${shortDate(statusChangedAt)} at ${clockTime(statusChangedAt)}`}
      body="This tag can never be used, unblocked or linked again."
    />
  );
}
