import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeUTF8 } from 'entities';

import settingsTemplate from './registrymodifications.xcu';
import moduleIndex from './script.xlb';
import libraryIndex from './script.xlc';
import macroSource from './Worker.bas';

export const MACRO_URL = 'macro:///Standard.Worker.Main';

const macroModule = `<?xml version="1.0" encoding="UTF-8"?>
<script:module xmlns:script="http://openoffice.org/2000/script" script:name="Worker" script:language="StarBasic">${escapeUTF8(macroSource)}</script:module>`;

/** Writes a LibreOffice user profile that has the worker macro and the formats of `locale`. */
export async function writeProfile(profileDirectory: string, locale: string): Promise<void> {
  const files = {
    'user/registrymodifications.xcu': settingsTemplate.replace('{locale}', locale),
    'user/basic/script.xlc': libraryIndex,
    'user/basic/Standard/script.xlb': moduleIndex,
    'user/basic/Standard/Worker.xba': macroModule,
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(profileDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
