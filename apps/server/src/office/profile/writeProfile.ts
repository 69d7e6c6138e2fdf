import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { escapeUTF8 } from 'entities';

import columnsSource from './Columns.bas';
import documentsSource from './Documents.bas';
import namedCropsSource from './NamedCrops.bas';
import picturesSource from './Pictures.bas';
import settingsTemplate from './registrymodifications.xcu';
import moduleIndex from './script.xlb';
import libraryIndex from './script.xlc';
import sheetsSource from './Sheets.bas';
import workerSource from './Worker.bas';

export const MACRO_URL = 'macro:///Standard.Worker.Main';

function formatModule(name: string, source: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<script:module xmlns:script="http://openoffice.org/2000/script" script:name="${name}" script:language="StarBasic">${escapeUTF8(source)}</script:module>`;
}

/** Writes a LibreOffice user profile that has the worker macro and the formats of `locale`. */
export async function writeProfile(profileDirectory: string, locale: string): Promise<void> {
  const files = {
    'user/registrymodifications.xcu': settingsTemplate.replace('{locale}', locale),
    'user/basic/script.xlc': libraryIndex,
    'user/basic/Standard/script.xlb': moduleIndex,
    'user/basic/Standard/Columns.xba': formatModule('Columns', columnsSource),
    'user/basic/Standard/Documents.xba': formatModule('Documents', documentsSource),
    'user/basic/Standard/NamedCrops.xba': formatModule('NamedCrops', namedCropsSource),
    'user/basic/Standard/Pictures.xba': formatModule('Pictures', picturesSource),
    'user/basic/Standard/Sheets.xba': formatModule('Sheets', sheetsSource),
    'user/basic/Standard/Worker.xba': formatModule('Worker', workerSource),
  };
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(profileDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}
