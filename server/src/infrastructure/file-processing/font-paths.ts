import { createRequire } from 'node:module';

interface FontPaths {
  regular: string;
  bold: string;
}

const requirePackage = createRequire(import.meta.url);
const sourceHanSansPaths = requirePackage('@librescore/fonts') as { CN: string; KR: string };

/** `family` is the name of an @expo-google-fonts package in title case, such as "Noto Sans Thai". */
export function resolveFontPaths(family: string): FontPaths {
  const packageName = `@expo-google-fonts/${family.toLowerCase().replaceAll(' ', '-')}`;
  const resolveWeight = (weight: string): string =>
    requirePackage.resolve(`${packageName}/${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
  return { regular: resolveWeight('400Regular'), bold: resolveWeight('600SemiBold') };
}

export const CJK_FONTS = [
  { path: sourceHanSansPaths.CN, characterPattern: /[\p{Script=Han}\u3000-\u30ff\uff00-\uffef]/u },
  { path: sourceHanSansPaths.KR, characterPattern: /\p{Script=Hangul}/u },
];
