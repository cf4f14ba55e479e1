import { loadAsync } from 'expo-font';

import { FONT_FILES } from './font-files';

/** A phone must have its fonts before it draws text. The system font stands in if one fails. */
export const loadFonts = (): Promise<void> => loadAsync(FONT_FILES).catch(() => {});
