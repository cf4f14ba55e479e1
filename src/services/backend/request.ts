import { type AxiosResponse, create, isAxiosError, type Method } from 'axios';
import type * as z from 'zod';

import { refusalSchema } from '@/core/models/fields';
import { t } from '@/i18n';

import { apiUrl } from '../environment';
import { noteServerTime } from './server-clock';

const TIMEOUT_MS = 10_000;

/** A call that did not succeed. Its message is a sentence fit to speak. */
export class CallFailure extends Error {
  constructor(
    /** Null when our backend never answered. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** Whether the same call could succeed later. */
  get isPassing(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}

export const asFailure = (error: unknown): CallFailure =>
  error instanceof CallFailure ? error : new CallFailure(null, 'unexpected', t('network.unexpected'));

export interface Call<T> {
  method?: Method;
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** The answer's shape. With none, the answer must be empty or JSON. */
  schema?: z.ZodType<T>;
}

const http = create({ timeout: TIMEOUT_MS, validateStatus: null });
let currentToken: () => string | undefined = () => undefined;

export function supplyToken(source: () => string | undefined): void {
  currentToken = source;
}

async function send({ method, path, query, body }: Call<unknown>): Promise<AxiosResponse> {
  const token = currentToken();
  const headers = {
    Authorization: token && `Bearer ${token}`,
    // axios would otherwise label an empty POST as a form.
    'Content-Type': body === undefined ? false : 'application/json',
  };
  try {
    return await http.request({ baseURL: apiUrl(), url: path, method, params: query, data: body, headers });
  } catch (error) {
    const slow = isAxiosError(error) && ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code ?? '');
    throw new CallFailure(null, 'unreachable', t(slow ? 'network.slow' : 'network.unreachable'));
  }
}

export async function request<T = void>(call: Call<T>): Promise<T> {
  const { status, data, headers } = await send(call);
  // Anything not in our own shapes, such as a Wi-Fi sign-in page, is neither a success nor a refusal.
  const notOurs = (): CallFailure =>
    new CallFailure(null, 'not_ours', t(status >= 500 ? 'network.serverDown' : 'network.notOurs'));

  if (status >= 300) {
    const refusal = refusalSchema.safeParse(data).data;
    throw refusal ? new CallFailure(status, refusal.code, refusal.message) : notOurs();
  }
  const parsed = call.schema?.safeParse(data);
  if (parsed ? !parsed.success : status !== 204 && typeof data !== 'object') throw notOurs();
  noteServerTime(headers.date);
  return parsed?.data as T;
}
