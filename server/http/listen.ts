import type { AddressInfo } from 'node:net';

import type { ServerSettings } from '../settings';
import type { Api } from './context';

/** Listens, and returns the address to open on this machine. */
export async function listen(
  api: Api,
  { host, port }: Pick<ServerSettings, 'host' | 'port'>,
): Promise<string> {
  await api.listen({ host, port }).catch((cause) => {
    throw new Error(`Cannot listen on port ${port} of ${host}. Set PORT or HOST to another`, { cause });
  });
  const { address, family, port: boundPort } = api.server.address() as AddressInfo;
  if (address === '0.0.0.0' || address === '::') return `http://127.0.0.1:${boundPort}`;
  return `http://${family === 'IPv6' ? `[${address}]` : address}:${boundPort}`;
}
