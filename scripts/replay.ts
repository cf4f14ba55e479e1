// Walks in, cues out: one JSON line each. The format is in docs/guidance.md.
import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';

import * as z from 'zod';

import { replayWalk } from './replay/replay-walk';
import { walkSchema } from './replay/walk-format';

function describe(error: unknown): string {
  if (!(error instanceof z.ZodError)) return (error as Error).message;
  return error.issues.map(({ path, message }) => `${path.join('.') || 'walk'}: ${message}`).join('; ');
}

function fail(where: string, error: unknown): void {
  console.error(`replay: ${where}: ${describe(error)}`);
  process.exitCode = 1;
}

async function replayAll(file: string | undefined): Promise<void> {
  let number = 0;
  for await (const line of createInterface({ input: file ? createReadStream(file) : process.stdin })) {
    number++;
    // Trimming also drops a byte-order mark.
    const text = line.trim();
    if (!text) continue;
    try {
      const walk = walkSchema.parse(JSON.parse(text));
      console.log(JSON.stringify({ id: walk.id, cues: replayWalk(walk) }));
    } catch (error) {
      fail(`line ${number}`, error);
    }
  }
}

const file = process.argv[2];
replayAll(file).catch((error) => fail(`cannot read ${file ?? 'standard input'}`, error));
