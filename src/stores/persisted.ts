import type * as z from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { TextKey } from '@/core/wording/sentences';
import { t } from '@/i18n';
import { storage } from '@/services/storage/storage';
import { decodeStored, encodeStored, salvage } from '@/services/storage/stored-format';

import { notify } from './notice';

export interface Persisted<T> {
  use: UseBoundStore<StoreApi<T>>;
  get(): T;
  /** Takes effect at once, and resolves to whether it also reached storage. A `quiet` caller says so itself. */
  set(value: T, options?: { quiet?: boolean }): Promise<boolean>;
  load(): Promise<void>;
}

interface Options<T> {
  name: string;
  schema: z.ZodType<T>;
  initial: T;
  /** Whether it is the rider's own data. Trouble with anything else is not worth a message. */
  own?: boolean;
}

const reportTrouble = (key: TextKey, name: string): void =>
  notify(t(key, { what: t(`storage.names.${name}` as TextKey) }), 'problem');

/** A zustand store that is kept in one storage entry. */
export function persisted<T>({ name, schema, initial, own = false }: Options<T>): Persisted<T> {
  const use = create<T>(() => initial);
  // What could not be read, or set aside, must not be written over.
  let writable = true;

  async function write(): Promise<boolean> {
    try {
      if (writable) await storage.write(name, encodeStored(use.getState()));
      return writable;
    } catch {
      return false;
    }
  }

  async function read(): Promise<void> {
    const text = await storage.read(name);
    if (text === null) return;
    const data = decodeStored(text);
    const parsed = schema.safeParse(data);
    use.setState(parsed.success ? parsed.data : salvage(schema, data, initial), true);
    if (parsed.success || !own) return;
    await storage.write(`damaged/${name}/${Date.now()}`, text);
    await write();
    reportTrouble('storage.damaged', name);
  }

  return {
    use,
    get: use.getState,

    async set(value, { quiet = false } = {}) {
      use.setState(value, true);
      const stored = await write();
      if (!stored && own && !quiet) reportTrouble('storage.notStored', name);
      return stored;
    },

    async load() {
      writable = true;
      await read().catch(() => {
        writable = !own;
        if (own) reportTrouble('storage.unreadable', name);
      });
    },
  };
}
