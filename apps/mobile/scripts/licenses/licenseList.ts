import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type EmbeddedComponent, embeddedComponents } from './embeddedComponents';
import { getStandardText, isLicenseAllowed } from './licensePolicy';

export const LICENSE_LIST_PATH = path.join(
  import.meta.dirname,
  '../../src/features/settings/licenses.json',
);

const NOTICE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;
const PARAGRAPH_ID_LENGTH = 8;

interface Notice {
  name: string;
  license: string;
  text: string;
}

/** Most notices differ in one paragraph only, so each paragraph is stored once, by its hash. */
interface LicenseList {
  components: { name: string; license: string; paragraphIds: string }[];
  paragraphs: Record<string, string>;
}

function assertLicenseAllowed(name: string, license: string): void {
  if (isLicenseAllowed(license)) return;
  throw new Error(`${name} has the license ${license}, which is not approved for the app stores`);
}

function createStandardNotice([name, license, copyrightHolder]: EmbeddedComponent): Notice {
  assertLicenseAllowed(name, license);
  return { name, license, text: `Copyright © ${copyrightHolder}.\n\n${getStandardText(license)}` };
}

function readPackageNotice(directory: string): Notice {
  const readText = (fileName: string): string =>
    readFileSync(path.join(directory, fileName), 'utf8');
  const { name, license, author } = JSON.parse(readText('package.json'));
  const fileNames = readdirSync(directory).filter((fileName) => NOTICE_FILE_NAME.test(fileName));
  if (fileNames.length === 0) {
    return createStandardNotice([name, license, author?.name ?? author ?? `The ${name} authors`]);
  }
  assertLicenseAllowed(name, license);
  return { name, license, text: fileNames.sort().map(readText).join('\n\n') };
}

/** Removes the line breaks within each paragraph, so that it wraps on a phone. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\/\/|^[-=]{4,}/gm, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '');
}

/** Throws if the license of a package, or of a component inside it, is not allowed. */
export function createLicenseList(packageDirectories: readonly string[]): LicenseList {
  const notices = [...packageDirectories]
    .sort()
    .map(readPackageNotice)
    .flatMap((notice) => [
      notice,
      ...(embeddedComponents[notice.name] ?? []).map(createStandardNotice),
    ]);
  const uniqueNotices = [...new Map(notices.map((notice) => [notice.name, notice])).values()];
  uniqueNotices.sort((left, right) => left.name.localeCompare(right.name, 'en'));

  const paragraphs: LicenseList['paragraphs'] = {};
  function addParagraph(paragraph: string): string {
    const paragraphId = hash('sha256', paragraph).slice(0, PARAGRAPH_ID_LENGTH);
    paragraphs[paragraphId] = paragraph;
    return paragraphId;
  }
  const components = uniqueNotices.map(({ text, ...component }) => ({
    ...component,
    paragraphIds: splitParagraphs(text).map(addParagraph).join(' '),
  }));
  return { components, paragraphs };
}
