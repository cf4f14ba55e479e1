import { NO_SHARED_FOLDER, sharedPath } from '../../../scripts/shared-folder.cjs';

/**
 * Defines tests that read the shared folder. Where it is absent, one skipped test named `subject` stands for them.
 * `test` is node:test's or jest's. Playwright has the `shared` fixture.
 */
export function withSharedData(test, subject: string, define: (shared: (inside: string) => string) => void) {
  if (sharedPath) define(sharedPath);
  else test.skip(`${subject}: ${NO_SHARED_FOLDER}`, () => {});
}
