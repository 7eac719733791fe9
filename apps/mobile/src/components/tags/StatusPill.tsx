import type { TagStatus } from '@prepaid-tag/contract/tags';
import type { ReactNode } from 'react';
import { STATUS_WORDS } from '@/features/tags/domain/status-words';
import { Pill } from '../base/Pill';

const TONES = { active: 'good', blocked: 'warning', cancelled: 'quiet' } as const;

export function StatusPill({ status }: { status: TagStatus }): ReactNode {
  return <Pill text={STATUS_WORDS[status].name} tone={TONES[status]} />;
}
