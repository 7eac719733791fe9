import { REFUSALS, type Problem, type RefusalReason } from '@prepaid-tag/contract/problems';

interface RefusalExtras {
  errors?: Problem['errors'];
  retryAfterSeconds?: number;
}

/** A request that we decline to carry out. Its message is fit to show to the caller. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly reason: RefusalReason,
    detail: string = REFUSALS[reason][1],
    readonly extras: RefusalExtras = {},
  ) {
    super(detail);
    this.status = REFUSALS[reason][0];
  }
}

/** A reason not to start that the operator can mend. It is shown as one line, without a stack. */
export class StartRefusal extends Error {}

export function found<T>(record: T | undefined, what: string): T {
  if (record === undefined) throw new Refusal('not_found', `There is no such ${what}.`);
  return record;
}
