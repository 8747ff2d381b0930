import { createRequire } from 'node:module';

/** The handwriting font of typed signatures. It covers Latin and Cyrillic. */
export const SIGNATURE_FONT_PATH = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/caveat/500Medium/Caveat_500Medium.ttf',
);
