import { findTextRegions } from '../../library/redaction/findTextRegions';
import type { DocumentRow } from '../../library/schema';
import { useServices } from '../../services/services';
import { formatCount } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { describeAreas } from './describeAreas';
import { FindTextSheet, type FailedSearch } from './FindTextSheet';
import type { Mark } from './useMarks';

function describeUnsearchedPages(pageCount: number): string {
  return `${formatCount(pageCount, 'page')} had no text to search. For scans, use Make searchable first or mark them yourself.`;
}

/** Returns a function that asks for a query and passes a mark for each match to `onFound`. */
export function useFindMarks(document: DocumentRow, onFound: (marks: Mark[]) => void): () => void {
  const { library } = useServices();
  const { showSheet, showToast } = useOverlays();
  const { showMessage } = useDialogs();
  const runTask = useTask();

  // The sheet closes for the search, because it would hide the progress and Cancel.
  async function findMarks(task: Task, failedSearch?: FailedSearch): Promise<void> {
    const query = await showSheet<string>((close) => (
      <FindTextSheet failedSearch={failedSearch} onClose={close} />
    ));
    if (query === null) return;

    task.showProgress('Searching…', { isCancellable: true });
    const { regions, textPageCount } = await findTextRegions(library, document.id, query, task);
    task.hideProgress();
    const isComplete = textPageCount === document.pageCount;
    const warning = describeUnsearchedPages(document.pageCount - textPageCount);
    if (regions.length === 0) {
      const error = isComplete ? 'No matches' : `No matches. ${warning}`;
      return findMarks(task, { query, error });
    }

    onFound(regions.map((region) => ({ ...region, query })));
    const summary = `Marked ${describeAreas(regions)}`;
    if (isComplete) showToast(summary);
    else await showMessage({ title: summary, message: warning });
  }

  return () => runTask(findMarks);
}
