import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';
import { configs } from 'typescript-eslint';

import { ROOT } from '../../server/__tests__/support/spawn';

const eslint = new ESLint({
  cwd: ROOT,
  // The examples are not on disk, where these rules would look for them.
  overrideConfig: [configs.disableTypeChecked, { rules: { 'import/no-cycle': 'off' } }],
});

async function complaints(filePath, name, source) {
  const [{ messages }] = await eslint.lintText(`export { ${name} } from '${source}';\n`, { filePath });
  return messages.map(({ ruleId, message }) => `${ruleId}: ${message}`).join('\n');
}

test("known fault: the linter rejects gesture-handler's buttons, which are dead under TalkBack", async () => {
  const importing = (name) =>
    complaints('src/components/ui/Example.tsx', name, 'react-native-gesture-handler');
  for (const button of ['Pressable', 'RectButton', 'TouchableOpacity']) {
    assert.match(await importing(button), /do not respond under TalkBack/);
  }
  assert.equal(await importing('GestureDetector'), '');
});

test('the linter rejects an import from a higher layer, or across the app and the server', async () => {
  for (const [file, name, source] of [
    ['src/core/example.ts', 'announcer', '@/services/speech/announcer'],
    ['src/core/example.ts', 'useState', 'react'],
    ['src/services/example.ts', 'settings', '@/stores/settings'],
    ['src/stores/example.ts', 'queryClient', '@/queries/client'],
    ['src/queries/example.ts', 'openSensorFeed', '@/walk/sensor-feed'],
    ['src/walk/example.ts', 'useLargeText', '@/hooks/use-large-text'],
    ['src/hooks/example.ts', 'Button', '@/components/ui/Button'],
    ['src/components/Example.tsx', 'HomeScreen', '@/screens/HomeScreen'],
    ['src/screens/Example.tsx', 'Tabs', '@/navigation/Tabs'],
    ['src/services/example.ts', 'SAMPLE_SIGN_INS', '../../server/sample/facts'],
    ['server/example.ts', 'settings', '../src/stores/settings'],
  ]) {
    assert.match(await complaints(file, name, source), /import\/no-restricted-paths/, `${file}: ${source}`);
  }
});

test('the linter allows an import from a lower layer', async () => {
  assert.equal(await complaints('src/walk/example.ts', 'queryClient', '@/queries/client'), '');
  assert.equal(await complaints('server/example.ts', 'moveBy', '../src/core/utils/geometry'), '');
});
