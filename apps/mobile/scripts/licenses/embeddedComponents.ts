export type EmbeddedComponent = [name: string, spdxExpression: string, copyrightHolder: string];

const ANDROID = 'The Android Open Source Project';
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

const LLVM: EmbeddedComponent = [
  'LLVM libraries',
  'Apache-2.0 WITH LLVM-exception',
  'The LLVM Project contributors',
];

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
  LLVM,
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
    ['Dragonbox', 'BSL-1.0', 'Junekey Jeon'],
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
    ['Adobe DNG SDK', 'LicenseRef-DNG-SDK', 'Adobe Systems Incorporated'],
    ['Android NDK cpufeatures', 'BSD-2-Clause', ANDROID],
    ['CSS Color Parser', 'MIT', 'Dean McNamee, Mapbox and Konstantin Käfer'],
    ['Expat', 'MIT', 'Thai Open Source Software Center Ltd, Clark Cooper and Expat maintainers'],
    ['HarfBuzz', 'MIT-Modern-Variant', 'Behdad Esfahbod, Google, Inc. and contributors'],
    ['libgrapheme', 'ISC', 'Laslo Hunhold'],
    ['piex', 'Apache-2.0', 'Google Inc'],
    ['Wuffs', 'Apache-2.0', 'The Wuffs Authors'],
    FREETYPE,
    ICU,
    LIBJPEG_TURBO,
    LIBWEBP,
    ...IMAGE_CODECS,
  ],
  'react-native': [
    ['AndroidX', 'Apache-2.0', ANDROID],
    ['Bolts', 'BSD-3-Clause', 'Facebook, Inc'],
    ['Boost', 'BSL-1.0', 'The Boost authors'],
    ['double-conversion', 'BSD-3-Clause', 'The V8 project authors'],
    ['dtoa', 'dtoa', 'Lucent Technologies'],
    ['fbjni', 'Apache-2.0', META],
    ['fmt', 'MIT', 'Victor Zverovich and contributors'],
    ['Folly', 'Apache-2.0', META],
    ['Fresco', 'MIT', META],
    ['glog', 'BSD-3-Clause', 'Google Inc'],
    ['Hermes', 'MIT', META],
    ['javax.inject', 'Apache-2.0', 'The JSR-330 Expert Group'],
    ['Kotlin and kotlinx.coroutines', 'Apache-2.0', 'JetBrains s.r.o. and contributors'],
    ['OkHttp and Okio', 'Apache-2.0', 'Square, Inc'],
    [
      'Public Suffix List',
      'MPL-2.0',
      'Mozilla Foundation. The source is at https://publicsuffix.org/list/public_suffix_list.dat',
    ],
    ['SocketRocket', 'BSD-3-Clause', 'Facebook, Inc'],
    ['SoLoader', 'Apache-2.0', META],
    FAST_FLOAT,
    LLVM,
  ],
  'react-native-screens': [['Material Components for Android', 'Apache-2.0', ANDROID]],
  'react-native-worklets': [['ThreadSafeQueue', 'BSD-2-Clause', 'Juan Palacios']],
  expo: [
    ['Brotli (Java decoder)', 'MIT', 'The Brotli Authors'],
    ['Zstandard', 'BSD-3-Clause', META],
    ['zstd-kmp', 'Apache-2.0', 'Square, Inc'],
  ],
  'expo-file-system': [
    [
      'Apache Commons Codec and IO',
      'Apache-2.0',
      'The Apache Software Foundation. This product includes software developed at The Apache Software Foundation (https://www.apache.org/)',
    ],
  ],
  'expo-modules-core': [['Pika', 'MIT', 'The Pika authors']],
  'expo-sqlite': [['SQLite', 'blessing', 'disclaimed by the SQLite authors']],
  '@expo/log-box': [['Gson', 'Apache-2.0', 'Google Inc']],
  'expo-image': [
    ['AndroidSVG', 'Apache-2.0', 'Paul LeBeau, Cave Rock Software Ltd'],
    ['APNG4Android', 'Apache-2.0', 'Zhou Pengfei'],
    ['dav1d', 'BSD-2-Clause', 'VideoLAN and dav1d authors'],
    ['Glide', 'BSD-2-Clause AND Apache-2.0 AND MIT', 'Google, Inc. and contributors'],
    ['Glide Transformations', 'Apache-2.0', 'Wasabeef'],
    ['libavif', 'BSD-2-Clause', 'Joe Drago'],
    ['libyuv', 'BSD-3-Clause', 'The LibYuv Project Authors'],
    ['SDWebImage and its coders', 'MIT', 'Olivier Poitrey and contributors'],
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
    ['KSCrash', 'MIT', 'Karl Stenerud'],
    ['Timber', 'Apache-2.0', 'Jake Wharton'],
  ],
};
