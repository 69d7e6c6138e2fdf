import { Parser } from 'htmlparser2';

/**
 * Returns the indexes of the hidden sheets in `xl/workbook.xml` or an Excel 2003 XML workbook.
 * LibreOffice shows the former's active sheet even if it is hidden, and every sheet of the latter.
 */
export function findHiddenSheets(workbookXml: string): number[] {
  const hiddenSheetIndexes: number[] = [];
  let sheetIndex = -1;
  let tagName = '';
  const parser = new Parser(
    {
      onopentag(qualifiedName, { state = 'visible' }) {
        tagName = qualifiedName.replace(/^\w+:/, '');
        if (tagName !== 'sheet' && tagName !== 'Worksheet') return;
        sheetIndex += 1;
        if (state !== 'visible') hiddenSheetIndexes.push(sheetIndex);
      },
      ontext(text) {
        if (tagName === 'Visible' && text.includes('Hidden')) hiddenSheetIndexes.push(sheetIndex);
      },
    },
    { xmlMode: true },
  );
  parser.end(workbookXml);
  return hiddenSheetIndexes;
}
