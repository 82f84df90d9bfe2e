import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const FILES = {
  Inter: {
    regular: require('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
    semibold: require('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
    bold: require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'),
  },
  NotoSansArabic: {
    regular: require('@expo-google-fonts/noto-sans-arabic/400Regular/NotoSansArabic_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf'),
  },
  NotoSansDevanagari: {
    regular: require('@expo-google-fonts/noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf'),
  },
  NotoSansHebrew: {
    regular: require('@expo-google-fonts/noto-sans-hebrew/400Regular/NotoSansHebrew_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf'),
  },
  NotoSansKhmer: {
    regular: require('@expo-google-fonts/noto-sans-khmer/400Regular/NotoSansKhmer_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-khmer/600SemiBold/NotoSansKhmer_600SemiBold.ttf'),
  },
  NotoSansLao: {
    regular: require('@expo-google-fonts/noto-sans-lao/400Regular/NotoSansLao_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-lao/600SemiBold/NotoSansLao_600SemiBold.ttf'),
  },
  NotoSansMyanmar: {
    regular: require('@expo-google-fonts/noto-sans-myanmar/400Regular/NotoSansMyanmar_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-myanmar/600SemiBold/NotoSansMyanmar_600SemiBold.ttf'),
  },
  NotoSansThai: {
    regular: require('@expo-google-fonts/noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf'),
    semibold: require('@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf'),
  },
  JetBrainsMono: {
    semibold: require('@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf'),
  },
};

// Scripts with stacked marks need taller lines, or the marks are clipped.
const SCRIPTS = {
  ar: { family: 'NotoSansArabic', leading: 1.75 },
  he: { family: 'NotoSansHebrew', leading: 1.4 },
  hi: { family: 'NotoSansDevanagari', leading: 1.6 },
  km: { family: 'NotoSansKhmer', leading: 1.8 },
  lo: { family: 'NotoSansLao', leading: 1.7 },
  my: { family: 'NotoSansMyanmar', leading: 2.1 },
  th: { family: 'NotoSansThai', leading: 1.65 },
};
const LATIN = { family: 'Inter', leading: 1.35 };
const SYSTEM_FONT_LANGUAGES = ['zh-Hans', 'zh-Hant', 'ja', 'ko'];
const SYSTEM_WEIGHTS = { regular: '400', semibold: '600', bold: '700' };

const faceName = (family, weight) => `${family}-${FILES[family][weight] ? weight : 'semibold'}`;

// Phones fall back to the system's fonts by themselves; a browser needs telling.
const withFallback = (face, weight) =>
  Platform.OS === 'web' ? `${face}, ${faceName('Inter', weight)}, system-ui, sans-serif` : face;

/** The style that draws a language in a weight of the type scale. */
export function fontStyle(language, weight, size) {
  const { family, leading } = SCRIPTS[language] ?? LATIN;
  const metrics = { fontSize: size, lineHeight: Math.round(size * leading) };
  if (weight === 'code') {
    return { ...metrics, fontFamily: withFallback(faceName('JetBrainsMono', weight), 'semibold') };
  }
  if (SYSTEM_FONT_LANGUAGES.includes(language))
    return { ...metrics, fontWeight: SYSTEM_WEIGHTS[weight] };
  return { ...metrics, fontFamily: withFallback(faceName(family, weight), weight) };
}

export function loadFonts(languages) {
  const families = [
    'Inter',
    'JetBrainsMono',
    ...languages.map((code) => (SCRIPTS[code] ?? LATIN).family),
  ];
  const faces = families.flatMap((family) =>
    Object.entries(FILES[family]).map(([weight, file]) => [faceName(family, weight), file]),
  );
  // Text is still readable in the system's font, so a font that fails must not stop the app.
  return loadAsync(Object.fromEntries(faces)).catch(() => {});
}
