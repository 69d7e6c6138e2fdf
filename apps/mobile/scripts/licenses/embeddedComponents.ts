export type EmbeddedComponent = [name: string, spdxExpression: string, copyrightHolder: string];

const META = 'Meta Platforms, Inc. and affiliates';

const FREETYPE: EmbeddedComponent = [
  'FreeType',
  'FTL',
  'The FreeType Project (www.freetype.org). This software is based in part on the work of the FreeType Team',
];
const LIBJPEG_TURBO: EmbeddedComponent = [
  'libjpeg-turbo',
  'IJG AND BSD-3-Clause AND Zlib',
  'D. R. Commander and contributors',
];
const ICU: EmbeddedComponent = ['ICU', 'Unicode-3.0', 'Unicode, Inc'];
const LIBWEBP: EmbeddedComponent = ['libwebp', 'BSD-3-Clause', 'Google Inc'];
const FAST_FLOAT: EmbeddedComponent = ['fast_float', 'MIT', 'The fast_float authors'];

const IMAGE_CODECS: EmbeddedComponent[] = [
  [
    'libjpeg',
    'IJG',
    'Thomas G. Lane and Guido Vollbeding. This software is based in part on the work of the Independent JPEG Group',
  ],
  ['libpng', 'libpng-2.0', 'The PNG Reference Library Authors'],
  ['zlib', 'Zlib', 'Jean-loup Gailly and Mark Adler'],
];

const EMSCRIPTEN_RUNTIME: EmbeddedComponent[] = [
  ['Emscripten', 'MIT', 'The Emscripten authors'],
  ['musl', 'MIT', 'Rich Felker and contributors'],
];

/**
 * The code and data that a package compiles in, or fetches through Gradle or CocoaPods, which its
 * manifest does not declare. Review an entry when its package is upgraded.
 */
export const embeddedComponents: Record<string, EmbeddedComponent[]> = {
  '@embedpdf/pdfium': [
    ['PDFium', 'BSD-3-Clause AND Apache-2.0', 'The PDFium Authors and Foxit Software Inc'],
    ['Abseil', 'Apache-2.0', 'The Abseil Authors'],
    ['Anti-Grain Geometry', 'LicenseRef-AGG-2.3', 'Maxim Shemanarev'],
    ['Little CMS', 'MIT', 'Marti Maria Saguer'],
    ['OpenJPEG', 'BSD-2-Clause', 'Université catholique de Louvain, Benoit Macq and contributors'],
    FAST_FLOAT,
    FREETYPE,
    ICU,
    LIBJPEG_TURBO,
    ...IMAGE_CODECS,
    ...EMSCRIPTEN_RUNTIME,
  ],
  'tesseract.js-core': [
    ['Tesseract', 'Apache-2.0', 'Hewlett-Packard, Google Inc. and contributors'],
    ['Leptonica', 'Leptonica', 'Leptonica'],
    ['GIFLIB', 'MIT', 'Eric S. Raymond'],
    ['LibTIFF', 'libtiff', 'Sam Leffler and Silicon Graphics, Inc'],
    ['OpenLibm', 'MIT AND ISC AND BSD-2-Clause', 'The Julia, OpenBSD and FreeBSD projects'],
    LIBWEBP,
    ...IMAGE_CODECS,
    ...EMSCRIPTEN_RUNTIME,
  ],
  '@tesseract.js-data/eng': [['Tesseract language data', 'Apache-2.0', 'The Tesseract authors']],
  '@expo/vector-icons': [['Material Design Icons', 'Apache-2.0', 'Pictogrammers']],
  '@shopify/react-native-skia': [
    ['Skia', 'BSD-3-Clause', 'Google Inc'],
    ['Expat', 'MIT', 'Thai Open Source Software Center Ltd, Clark Cooper and Expat maintainers'],
    ['HarfBuzz', 'MIT-Modern-Variant', 'Behdad Esfahbod, Google, Inc. and contributors'],
    ['Wuffs', 'Apache-2.0', 'The Wuffs Authors'],
    FREETYPE,
    ICU,
    LIBJPEG_TURBO,
    LIBWEBP,
    ...IMAGE_CODECS,
  ],
  'react-native': [
    ['AndroidX', 'Apache-2.0', 'The Android Open Source Project'],
    ['Boost', 'BSL-1.0', 'The Boost authors'],
    ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
    ['fbjni', 'Apache-2.0', META],
    ['fmt', 'MIT', 'Victor Zverovich and contributors'],
    ['Folly', 'Apache-2.0', META],
    ['Fresco', 'MIT', META],
    ['glog', 'BSD-3-Clause', 'Google Inc'],
    ['Hermes', 'MIT', META],
    ['Kotlin', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
    ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc'],
    ['SoLoader', 'Apache-2.0', META],
    FAST_FLOAT,
  ],
  'expo-image': [
    ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd'],
    ['APNG4Android', 'Apache-2.0', 'Zhou Pengfei'],
    ['dav1d', 'BSD-2-Clause', 'VideoLAN and dav1d authors'],
    ['Glide', 'BSD-2-Clause AND Apache-2.0 AND MIT', 'Google, Inc. and contributors'],
    ['Glide Transformations', 'Apache-2.0', 'Wasabeef'],
    ['libavif', 'BSD-2-Clause', 'Joe Drago'],
    ['SDWebImage', 'MIT', 'Olivier Poitrey'],
    LIBWEBP,
  ],
  'expo-image-picker': [
    ['Android Image Cropper', 'Apache-2.0', 'Arthur Teplitzki and contributors'],
  ],
  'react-native-zip-archive': [
    ['SSZipArchive', 'MIT', 'ZipArchive'],
    ['minizip-ng', 'Zlib', 'Nathan Moinvaziri and Gilles Vollant'],
    ['Zip4j', 'Apache-2.0', 'Srikanth Reddy Lingala'],
  ],
  raygun4reactnative: [
    ['Raygun4Android and Raygun4Apple', 'MIT', 'Raygun Limited'],
    ['Timber', 'Apache-2.0', 'Jake Wharton'],
  ],
};
