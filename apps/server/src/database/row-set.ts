/** Sends many rows as one array for each column, so that one prepared statement serves any number of them. */
export class RowSet<Row> {
  /** The fields as SQL column names. */
  readonly names: string;
  /** SQL for the rows, as a table named `given`. */
  readonly table: string;
  readonly nextParameter: number;
  readonly #fields: (keyof Row)[];

  /** @param types The SQL type of each field to send. */
  constructor(firstParameter: number, types: Record<keyof Row, string>) {
    const arrays = Object.values<string>(types).map((type, index) => `$${firstParameter + index}::${type}[]`);
    this.#fields = Object.keys(types) as (keyof Row)[];
    this.names = this.#fields.join(', ').replace(/[A-Z]/g, '_$&').toLowerCase();
    this.table = `unnest(${arrays.join(', ')}) as given (${this.names})`;
    this.nextParameter = firstParameter + arrays.length;
  }

  /**
   * JSON quotes and escapes as an array literal does, several times faster than pg.
   * The two differ only on control characters, which no stored text has.
   */
  values(rows: Row[]): string[] {
    return this.#fields.map((field) => `{${JSON.stringify(rows.map((row) => row[field])).slice(1, -1)}}`);
  }
}
