import type { BankOutcome } from '@prepaid-tag/contract/banking';
import type { Clock } from './database/clock';
import type { Database } from './database/database';
import type { Keyring } from './keyring';

export type Mode = 'real' | 'demo' | 'fake';

export interface SimulatedSettlement {
  outcome: Exclude<BankOutcome, 'returned'>;
  delayMs: number;
}

export interface Bank {
  /** How a new top-up or refund request settles by itself. Null leaves it to the operator. */
  simulation: SimulatedSettlement | null;
}

/** The parts that every operation is handed. */
export interface Context {
  database: Database;
  keyring: Keyring;
  clock: Clock;
  bank: Bank;
}
