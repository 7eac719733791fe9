import type { z } from 'zod';

export interface TextStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, text: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

export interface StoredValue<Value> {
  /** Null where the value is missing, damaged or of a shape that this version doesn't know. */
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  clear(): Promise<void>;
}

export function storedValue<Value>(
  storage: TextStorage,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return {
    async read() {
      try {
        return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
      } catch {
        return null;
      }
    },
    write: async (value) => storage.setItem(key, JSON.stringify(value)),
    clear: async () => storage.removeItem(key),
  };
}
