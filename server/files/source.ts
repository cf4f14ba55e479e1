import { createReadStream } from 'node:fs';
import { fileURLToPath } from 'node:url';

export const isWebAddress = (source: string): boolean => /^https?:\/\//i.test(source);

export const localPath = (source: string): string =>
  source.startsWith('file:') ? fileURLToPath(source) : source;

/** Passes bytes on until there are too many. */
export async function* upTo(maxBytes: number, chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
  let total = 0;
  for await (const chunk of chunks) {
    total += chunk.length;
    if (total > maxBytes) throw new Error(`it is over the limit of ${Math.round(maxBytes / 2 ** 20)} MB`);
    yield chunk;
  }
}

/** The bytes at a web address or in a file. */
export async function* readSource(source: string, signal: AbortSignal): AsyncGenerator<Uint8Array> {
  if (!isWebAddress(source))
    return yield* createReadStream(localPath(source), { signal }) as AsyncIterable<Uint8Array, void>;
  const response = await fetch(source, { signal });
  if (!response.ok || !response.body) {
    await response.body?.cancel();
    throw new Error(`its server answered ${response.status}`);
  }
  yield* response.body as unknown as AsyncIterable<Uint8Array>;
}
