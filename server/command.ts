import { describeError } from './refusal';

/** Runs a command. A failure is one plain message and exit code 1, with no stack trace. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    process.stderr.write(`${describeError(error)}\n`, () => process.exit(1));
  });
}
