import { createRef, type RefObject, useEffect, useRef, useState } from 'react';
import type * as z from 'zod';

import type { TextKey } from '@/core/wording/sentences';
import { t } from '@/i18n';
import { moveFocus } from '@/services/device/focus';
import { notify, speak } from '@/stores/notice';

import { useAction } from './use-action';

export interface Bound<T> {
  value: T;
  onChange: (value: T) => void;
  error?: string;
  focusRef?: RefObject<unknown>;
}

export interface Form<Values, Valid> {
  values: Values;
  /** Whether the user has changed anything. */
  dirty: boolean;
  busy: boolean;
  /** Why the last valid submission failed. */
  failure: string | null;
  bind<K extends keyof Values & string>(name: K): Bound<Values[K]>;
  /** Fills a field in for the user, unless they have set it themselves. */
  suggest<K extends keyof Values>(name: K, value: Values[K]): void;
  /** Empties the form but for these fields, and puts focus on its first. */
  restart(kept: Partial<Values>): void;
  /** `closed` aborts if the form goes away before the task ends. */
  submit(task: (valid: Valid, closed: AbortSignal) => Promise<unknown>): void;
}

interface Options<Values, Valid> {
  /** In the order that the fields are shown. */
  initial: Values;
  /** The same schema that the backend checks. */
  schema: z.ZodType<Valid>;
  /** Turns what was typed into the schema's input. */
  prepare?: (values: Values) => unknown;
  /** Values for the sentences under `fieldErrors` in en.json. */
  words?: Record<string, string | number>;
}

function errorWords(
  { path, code, input, ...limits }: z.core.$ZodIssue,
  words: Options<0, 0>['words'],
): string {
  const { minimum = 0, maximum = 0 } = limits as { minimum?: number; maximum?: number };
  const length = typeof input === 'string' ? input.length : 0;
  const context = code === 'too_big' ? 'long' : code === 'too_small' && length ? 'short' : '';
  return t(`fieldErrors.${String(path[0])}` as TextKey, { context, minimum, maximum, length, ...words });
}

/** A form whose errors are spoken, shown beside their fields and given focus. A failure never clears what was typed. */
export function useForm<Values extends object, Valid>(options: Options<Values, Valid>): Form<Values, Valid> {
  const { initial, schema, prepare, words } = options;
  const [typed, setTyped] = useState<Partial<Values>>({});
  const [suggested, setSuggested] = useState<Partial<Values>>({});
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [refs] = useState(() => Object.fromEntries(Object.keys(initial).map((name) => [name, createRef()])));
  const closing = useRef(new AbortController());
  useEffect(() => {
    const controller = (closing.current = new AbortController());
    return () => controller.abort();
  }, []);
  const { busy, run } = useAction((message) => {
    if (closing.current.signal.aborted) return notify(message, 'problem');
    setFailure(message);
    speak(message);
  });
  const values = { ...initial, ...suggested, ...typed };

  return {
    values,
    busy,
    failure,
    dirty: Object.entries(typed).some(([name, value]) => value !== initial[name as keyof Values]),

    bind: (name) => ({
      value: values[name],
      error: errors[name],
      focusRef: refs[name],
      onChange(value) {
        setTyped((before) => ({ ...before, [name]: value }));
        setErrors((before) => ({ ...before, [name]: undefined }));
      },
    }),

    suggest: (name, value) => setSuggested((before) => ({ ...before, [name]: value })),

    restart(kept) {
      setTyped({});
      setSuggested(kept);
      moveFocus(Object.values(refs)[0]);
    },

    submit(task) {
      const result = schema.safeParse(prepare ? prepare(values) : values, { reportInput: true });
      const issues = [...(result.error?.issues ?? [])].reverse();
      const found = Object.fromEntries(
        issues.map((issue) => [String(issue.path[0]), errorWords(issue, words)]),
      );
      setErrors(found);
      setFailure(null);
      if (result.success) return run(() => task(result.data, closing.current.signal));
      const first = Object.keys(initial).find((name) => found[name]) ?? '';
      moveFocus(refs[first]);
      speak(found[first] ?? t('network.unexpected'));
    },
  };
}
