import type { Library } from '../../library/library';
import { CONTENT_TABLE_NAMES, type ContentTableName } from '../../library/schema';
import { formatCount } from '../../ui/format';

const CONSEQUENCES: Record<ContentTableName, (rowCount: number) => string> = {
  annotations: (rowCount) =>
    `${formatCount(rowCount, 'annotation')} will become part of the PDF and can't be edited afterwards.`,
  versions: (rowCount) => `${formatCount(rowCount, 'earlier version')} will be deleted.`,
  drafts: () => "Changes you haven't saved will be discarded.",
};

/** Returns a sentence for each kind of content that protecting the document makes final. */
export function describeConsequences({ store }: Library, documentId: string): string[] {
  return CONTENT_TABLE_NAMES.flatMap((tableName) => {
    const rowCount = store.getDocumentRows(tableName, documentId).length;
    return rowCount === 0 ? [] : [CONSEQUENCES[tableName](rowCount)];
  });
}
