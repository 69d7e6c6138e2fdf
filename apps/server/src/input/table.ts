import { AppError } from '@paperdesk/contracts';

const MAX_CELL_COUNT = 1_000_000;
export const MAX_COLUMN_COUNT = 1_024;
export const MAX_ROW_COUNT = 100_000;

export interface Cell {
  text: string;
  columnIndex: number;
  columnSpan: number;
  isBold: boolean;
}

/** Cells in column order. Columns that no cell covers are empty. */
export type Row = Cell[];

/** Throws `too_large` past the limits, where LibreOffice would truncate the table or time out. */
export function assertTableSize(rowCount: number, columnCount: number): void {
  if (
    rowCount > MAX_ROW_COUNT ||
    columnCount > MAX_COLUMN_COUNT ||
    rowCount * columnCount > MAX_CELL_COUNT
  ) {
    throw new AppError('too_large', `table has rowCount ${rowCount}, columnCount ${columnCount}`);
  }
}

export function getColumnCount(row: Row): number {
  const lastCell = row.at(-1);
  return lastCell === undefined ? 0 : lastCell.columnIndex + lastCell.columnSpan;
}
