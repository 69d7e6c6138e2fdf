import { runCommand } from './command';

const SUCCESS = 0;
const SUCCESS_WITH_WARNINGS = 3;

interface QpdfOptions {
  password?: string;
}

function runQpdf(args: string[], { password = '' }: QpdfOptions): ReturnType<typeof runCommand> {
  return runCommand('qpdf', [`--password=${password}`, ...args], [SUCCESS, SUCCESS_WITH_WARNINGS]);
}

/** Returns the warnings of `qpdf --check`: none for a well-formed file. Throws on an error. */
export function getQpdfWarnings(pdfPath: string, options: QpdfOptions = {}): string[] {
  const { stderr } = runQpdf(['--check', pdfPath], options);
  return stderr.split('\n').filter((line) => line.startsWith('WARNING'));
}

/** Returns the warnings without file names, offsets and object numbers, which a rewrite changes. */
export function listWarningKinds(pdfPath: string, options: QpdfOptions = {}): string[] {
  return getQpdfWarnings(pdfPath, options).map((warning) => warning.replace(/^.*: |\d+/g, ''));
}

/** Returns one top-level key of `qpdf --json`, such as `acroform`, `outlines` or `encrypt`. */
export function readQpdfJson(pdfPath: string, key: string, options: QpdfOptions = {}): unknown {
  const { stdout } = runQpdf(['--json', `--json-key=${key}`, pdfPath], options);
  return (JSON.parse(stdout.toString()) as Record<string, unknown>)[key];
}

export function getPageCount(pdfPath: string, options: QpdfOptions = {}): number {
  return Number(runQpdf(['--show-npages', pdfPath], options).stdout.toString());
}

/** Returns every object, unreferenced ones included, with streams decompressed, as Latin-1. */
export function dumpObjects(pdfPath: string, options: QpdfOptions = {}): string {
  const args = ['--qdf', '--object-streams=disable', '--preserve-unreferenced', pdfPath, '-'];
  return runQpdf(args, options).stdout.toString('latin1');
}
