import { FONT_FILES } from './font-files';

/** A browser swaps fonts in as they come, so launch does not wait. expo-font would poll the layout for them. */
export async function loadFonts(): Promise<void> {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url("${url}")`, { display: 'swap' });
    document.fonts.add(face);
    face.load().catch(() => {});
  }
}
