import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT } from '../../server/__tests__/support/spawn';

test("known fault: the linter rejects gesture-handler's Pressable, which is dead under TalkBack", () => {
  const eslint = join(ROOT, 'node_modules/eslint/bin/eslint.js');
  const { status, stdout } = spawnSync(
    process.execPath,
    [eslint, '--stdin', '--stdin-filename', 'src/components/ui/Example.tsx'],
    { cwd: ROOT, encoding: 'utf8', input: "export { Pressable } from 'react-native-gesture-handler';\n" },
  );
  expect([status, stdout]).toEqual([1, expect.stringContaining('do not respond under TalkBack')]);
});
