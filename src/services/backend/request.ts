import { type AxiosResponse, create, isAxiosError, type Method } from 'axios';
import type * as z from 'zod';

import { refusalSchema } from '@/core/models/fields';
import { t } from '@/i18n';

import { apiUrl } from '../device/environment';
import { noteServerTime } from './server-clock';

const TIMEOUT_MS = 10_000;

/** A request that did not succeed. Its message is a sentence fit to speak. */
export class RequestError extends Error {
  constructor(
    /** Null when our backend never answered. */
    readonly status: number | null,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }

  /** Whether the same request could succeed later. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 429 || this.status >= 500;
  }

  /** Whether the phone's connection is at fault, and not the backend. */
  get isOffline(): boolean {
    return this.code === 'unreachable' || this.code === 'notOurs';
  }
}

const unanswered = (code: 'unreachable' | 'slow' | 'serverDown' | 'notOurs' | 'unexpected'): RequestError =>
  new RequestError(null, code, t(`network.${code}`));

export const asRequestError = (error: unknown): RequestError =>
  error instanceof RequestError ? error : unanswered('unexpected');

export interface ApiRequest<T> {
  method?: Method;
  path: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  /** The answer's shape. With none, the answer must be empty or JSON. */
  schema?: z.ZodType<T>;
  signal?: AbortSignal;
  /** Is given the headers of a successful answer. */
  onHeaders?: (headers: AxiosResponse['headers']) => void;
}

export const pathTo = (collection: string, id: string, rest = ''): string =>
  `/${collection}/${encodeURIComponent(id)}${rest}`;

const http = create({ timeout: TIMEOUT_MS, validateStatus: null });
let currentToken: () => string | undefined = () => undefined;

export function supplyToken(source: () => string | undefined): void {
  currentToken = source;
}

async function send({
  method,
  path,
  query,
  body,
  signal,
}: ApiRequest<unknown>): Promise<AxiosResponse<unknown>> {
  const token = currentToken();
  const headers = {
    Authorization: token && `Bearer ${token}`,
    // axios would otherwise label an empty POST as a form.
    'Content-Type': body === undefined ? false : 'application/json',
  };
  try {
    return await http.request({
      baseURL: apiUrl(),
      url: path,
      method,
      params: query,
      data: body,
      headers,
      signal,
    });
  } catch (error) {
    const slow = isAxiosError(error) && ['ECONNABORTED', 'ETIMEDOUT'].includes(error.code ?? '');
    throw unanswered(slow ? 'slow' : 'unreachable');
  }
}

export async function request<T = void>(options: ApiRequest<T>): Promise<T> {
  const { status, data, headers } = await send(options);
  // Anything not in our own shapes, such as a Wi-Fi sign-in page, is neither a success nor a refusal.
  const notOurs = (): RequestError => unanswered(status >= 500 ? 'serverDown' : 'notOurs');

  if (status >= 300) {
    const refusal = refusalSchema.safeParse(data).data;
    throw refusal ? new RequestError(status, refusal.code, refusal.message) : notOurs();
  }
  const parsed = options.schema?.safeParse(data);
  if (parsed ? !parsed.success : status !== 204 && typeof data !== 'object') throw notOurs();
  noteServerTime(headers.date);
  options.onHeaders?.(headers);
  return parsed?.data as T;
}
