import type { RefusalReason } from '@prepaid-tag/contract/problems';

/** An error whose message is fit to show. */
export class ExplainedError extends Error {}

/** After `refused`, nothing was changed. After `no_answer` or `server_fault`, a write may or may not have happened. */
type FailureKind = 'refused' | 'signed_out' | 'no_answer' | 'server_fault';

export class CallFailure extends ExplainedError {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly reason: string | null = null,
  ) {
    super(message);
  }
}

export function failedAs(error: unknown, ...kinds: FailureKind[]): error is CallFailure {
  return error instanceof CallFailure && kinds.includes(error.kind);
}

export function isUncertain(error: unknown): boolean {
  return failedAs(error, 'no_answer', 'server_fault');
}

/** A refusal for one of these reasons, or for any reason where none is given. */
export function isRefusal(error: unknown, ...reasons: RefusalReason[]): boolean {
  return failedAs(error, 'refused') && (reasons.length === 0 || reasons.some((one) => one === error.reason));
}

export function explain(error: unknown): string {
  return error instanceof ExplainedError ? error.message : 'Something went wrong. Try again.';
}
