import { createReadStream, createWriteStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { crc32 } from 'node:zlib';

import yauzl from 'yauzl';

import { isWebAddress, localPath, readSource, upTo } from '../../files/source';
import { SERVER_LIMITS } from '../../limits';

const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

export interface FeedFile {
  size: number;
  bytes: () => AsyncIterable<Uint8Array>;
}

/** A feed's tables by lower-case file name, whatever folder they are in. */
export type FeedFiles = Map<string, FeedFile>;
type FeedReader<T> = (files: FeedFiles) => Promise<T>;

function byTableName(found: [string, FeedFile][]): FeedFiles {
  const files: FeedFiles = new Map();
  for (const [path, file] of found) {
    const name = basename(path).toLowerCase();
    if (name === 'stops.txt' && files.has(name)) throw new Error('it holds more than one stops.txt');
    files.set(name, file);
  }
  return files;
}

async function listFolder(folder: string): Promise<FeedFiles> {
  const atTop = await readdir(folder);
  const holdsFeed = atTop.some((name) => name.toLowerCase() === 'stops.txt');
  const paths = holdsFeed ? atTop : await readdir(folder, { recursive: true });
  const describe = async (path: string): Promise<[string, FeedFile]> => [
    path,
    { size: (await stat(path)).size, bytes: () => createReadStream(path) },
  ];
  const tables = paths.filter((path) => /\.txt$/i.test(path));
  return byTableName(await Promise.all(tables.map((path) => describe(join(folder, path)))));
}

async function* unpack(zip: yauzl.ZipFile, entry: yauzl.Entry): AsyncGenerator<Uint8Array> {
  let checksum = 0;
  for await (const chunk of (await zip.openReadStreamPromise(entry)) as AsyncIterable<Buffer>) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new Error('it is damaged (its checksum is wrong)');
}

async function readZip<T>(path: string, read: FeedReader<T>): Promise<T> {
  const zip = await yauzl.openPromise(path, { autoClose: false }).catch(() => {
    throw new Error('it is not a zip file, or it is cut off');
  });
  try {
    const found: [string, FeedFile][] = [];
    for await (const entry of zip.eachEntry()) {
      found.push([entry.fileName, { size: entry.uncompressedSize, bytes: () => unpack(zip, entry) }]);
    }
    return await read(byTableName(found));
  } finally {
    zip.close();
  }
}

/** Opens a feed at a web address, in a zip or in a folder. A download is kept at `downloadPath` meanwhile. */
export async function withFeedFiles<T>(
  source: string,
  downloadPath: string,
  read: FeedReader<T>,
): Promise<T> {
  if (!isWebAddress(source)) {
    const path = localPath(source);
    const found = await stat(path).catch(() => {
      throw new Error('there is no such file or folder');
    });
    return found.isDirectory() ? read(await listFolder(path)) : readZip(path, read);
  }
  try {
    const bytes = readSource(source, AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS));
    await pipeline(upTo(SERVER_LIMITS.gtfsZipBytes, bytes), createWriteStream(downloadPath)).catch(
      (cause) => {
        throw new Error('the download failed', { cause });
      },
    );
    return await readZip(downloadPath, read);
  } finally {
    await rm(downloadPath, { force: true });
  }
}
