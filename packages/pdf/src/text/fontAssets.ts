/** The bundled fonts (SIL Open Font License): engine asset name to module specifier. */
export const fontAssets = {
  // Latin, Greek, Cyrillic and Devanagari.
  'NotoSans.ttf': '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  'NotoSansArabic.ttf':
    '@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf',
  'NotoSansHebrew.ttf':
    '@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf',
  'NotoSansThai.ttf': '@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
  'NotoSansSymbols2.ttf':
    '@expo-google-fonts/noto-sans-symbols-2/400Regular/NotoSansSymbols2_400Regular.ttf',
  // TrueType builds, because fontkit's subset of one line of a CFF build exceeds 30 KB.
  // The SC font also covers traditional Chinese, kana and kanji.
  'NotoSansSC.ttf': '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
  'NotoSansKR.ttf': '@expo-google-fonts/noto-sans-kr/400Regular/NotoSansKR_400Regular.ttf',
};

export type FontAssetName = keyof typeof fontAssets;
