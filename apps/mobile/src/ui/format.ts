import { BYTES_PER_MEGABYTE } from '@paperdesk/contracts';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_GIGABYTE = 1_000 * BYTES_PER_MEGABYTE;

// Created once: in Hermes each toLocaleString call constructs a native formatter.
const numberFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });
const dateFormat = new Intl.DateTimeFormat(undefined, {
  year: 'numeric',
  month: 'short',
  day: 'numeric',
});

/** Returns, for example, "1 page" or "1,200 pages". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${numberFormat.format(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns, for example, "1, 2 and 4". Hermes has no `Intl.ListFormat`. */
export function formatList(items: readonly (string | number)[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Rounds up, so that a file over a limit such as 2 MB never appears to be within it. */
export function formatFileSize(sizeBytes: number): string {
  const formatTenths = (unitBytes: number): string =>
    numberFormat.format(Math.ceil((10 * sizeBytes) / unitBytes) / 10);
  if (sizeBytes >= BYTES_PER_GIGABYTE) return `${formatTenths(BYTES_PER_GIGABYTE)} GB`;
  if (sizeBytes >= BYTES_PER_MEGABYTE) return `${formatTenths(BYTES_PER_MEGABYTE)} MB`;
  return `${numberFormat.format(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`;
}

export function formatDate(isoDate: string): string {
  return dateFormat.format(new Date(isoDate));
}
