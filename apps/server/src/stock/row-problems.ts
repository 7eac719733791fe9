import { Refusal } from '../refusal';

const MAX_NAMED = 20;

/** What is wrong with a stock file, by line number. */
export class RowProblems {
  readonly #named: { field: string; message: string }[] = [];

  /** Refuses as soon as there are more than anyone would read. */
  add(line: number, message: string): void {
    if (this.#named.length === MAX_NAMED) this.#refuse(' More follow.');
    this.#named.push({ field: `line ${line}`, message });
  }

  refuseIfAny(): void {
    if (this.#named.length > 0) this.#refuse('');
  }

  #refuse(ending: string): never {
    const list = this.#named.map(({ field, message }) => `${field}: ${message}`).join('; ');
    throw new Refusal('invalid_request', `Nothing was imported: ${list}.${ending}`, { errors: this.#named });
  }
}
