import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { ROOT } from '../../server/__tests__/support/spawn';

function lintImportOf(name) {
  const eslint = join(ROOT, 'node_modules/eslint/bin/eslint.js');
  const { status, stdout } = spawnSync(
    process.execPath,
    [eslint, '--stdin', '--stdin-filename', 'src/components/ui/Example.tsx'],
    { cwd: ROOT, encoding: 'utf8', input: `export { ${name} } from 'react-native-gesture-handler';\n` },
  );
  return [status, stdout];
}

test("known fault: the linter rejects gesture-handler's Pressable, which is dead under TalkBack", () => {
  expect(lintImportOf('Pressable')).toEqual([1, expect.stringContaining('do not respond under TalkBack')]);
});

test("the linter rejects gesture-handler's other components, which the web build lacks", () => {
  expect(lintImportOf('Swipeable')).toEqual([1, expect.stringContaining('the web build leaves out')]);
});
