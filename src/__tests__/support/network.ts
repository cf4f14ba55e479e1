// What lies between the phone and the real backend. `phone.connection` decides how it behaves.
import axios, { AxiosError, getAdapter } from 'axios';

import { phone } from './phone';

const overHttp = getAdapter('http');
const SIGN_IN_PAGE = { status: 200, headers: {}, data: '<html><body>Sign in to Cafe Wi-Fi</body></html>' };
const inFlight = new Set<Promise<unknown>>();

export const network = {
  /** Every request that the app has tried. */
  requests: [] as { line: string; params: any; token: string | undefined }[],
  /** Answers to requests that match wait for `release`. */
  slow: null as RegExp | null,
  held: [] as (() => void)[],
  /** By request line, changes to an answer's `status`, `headers` or `data`, for what the sample's feed never says. */
  edits: {} as Record<string, (body: any) => object>,
};

export const resetNetwork = () => Object.assign(network, { requests: [], slow: null, held: [], edits: {} });
export const requestsLike = (pattern) => network.requests.filter(({ line }) => pattern.test(line));

const CONNECTIONS = {
  online: (_config, send) => send(),
  offline: (config) => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config)),
  signInPage: async (config) => ({ ...SIGN_IN_PAGE, config }),
  /** The backend acts on each request, and its answer never arrives. */
  losingAnswers: (config, send) => send().then(() => CONNECTIONS.offline(config)),
  hanging: (config) =>
    new Promise((_, reject) => {
      const timedOut = () => reject(new AxiosError('timeout', 'ECONNABORTED', config));
      if (config.timeout) setTimeout(timedOut, config.timeout);
    }),
};

axios.defaults.adapter = async (config) => {
  const line = `${config.method?.toUpperCase()} ${config.url}`;
  network.requests.push({ line, params: config.params, token: config.headers.Authorization as string });
  const hold = network.slow?.test(line) && new Promise<void>((release) => network.held.push(release));
  const edit = network.edits[line];
  const send = () => {
    // Real time must not time a request out: the test's clock is the only one.
    const sending = overHttp({ ...config, timeout: 0, proxy: false }).finally(() => inFlight.delete(sending));
    inFlight.add(sending);
    return sending;
  };
  const response = await CONNECTIONS[phone.connection](config, send);
  await hold;
  return { ...response, ...edit?.(JSON.parse(response.data)) };
};

/** Waits for the answers that are on their way. False if there were none. */
export const awaitAnswers = async () => (await Promise.allSettled(inFlight)).length > 0;
