import { BYTES_PER_MEGABYTE } from '@paperdesk/contracts';

const BYTES_PER_KILOBYTE = 1_000;
const BYTES_PER_GIGABYTE = 1_000 * BYTES_PER_MEGABYTE;

function formatDecimal(value: number): string {
  return value.toLocaleString(undefined, { maximumFractionDigits: 1 });
}

/** Returns, for example, "1 page" or "1,200 pages". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString()} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes >= BYTES_PER_GIGABYTE) return `${formatDecimal(sizeBytes / BYTES_PER_GIGABYTE)} GB`;
  if (sizeBytes >= BYTES_PER_MEGABYTE) return `${formatDecimal(sizeBytes / BYTES_PER_MEGABYTE)} MB`;
  return `${formatDecimal(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE))} KB`;
}

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });
}
