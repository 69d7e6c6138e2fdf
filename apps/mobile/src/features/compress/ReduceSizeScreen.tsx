import { useEffect, useState, type ReactElement } from 'react';

import {
  prepareReducedCopy,
  type ReducedCopy,
  type ReductionGoal,
} from '../../library/compression/reducedCopy';
import { discardFiles } from '../../library/files';
import type { DocumentRow } from '../../library/schema';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask } from '../../ui/overlays/useTask';
import { useConfirmEdit } from '../documents/useConfirmEdit';
import { useExportActions } from '../documents/useExportActions';
import { DocumentLoader } from '../viewer/DocumentLoader';
import { describeReduction } from './describeReduction';
import { GoalForm, type GoalFormValues } from './GoalForm';
import { ReductionPreview } from './ReductionPreview';

const TITLE = 'Reduce size';

function ReduceSizeSteps({ document }: { document: DocumentRow }): ReactElement {
  const { library } = useServices();
  const { confirmAction, showMessage } = useDialogs();
  const { shareDocuments } = useExportActions();
  const confirmEdit = useConfirmEdit();
  const runTask = useTask();
  const [values, setValues] = useState<GoalFormValues>({
    choice: 'medium',
    targetText: '',
    unit: 'MB',
  });
  const [copy, setCopy] = useState<ReducedCopy | null>(null);

  useEffect(() => {
    if (copy === null) return;
    return () => void discardFiles(library, [copy.inputFile.path]);
  }, [library, copy]);

  function reduceSize(goal: ReductionGoal): void {
    runTask(async (task) => {
      task.showProgress('Reducing size…', { isCancellable: true });
      if (!(await confirmEdit(document.id, 'rewrite'))) return;
      const newCopy = await prepareReducedCopy(library, document.id, goal, task);
      task.hideProgress();
      if (newCopy.sizeBytes < newCopy.originalSizeBytes) return setCopy(newCopy);
      await discardFiles(library, [newCopy.inputFile.path]);
      const summary = describeReduction(newCopy);
      if (summary.missesTarget) return showMessage(summary);
      if (await confirmAction({ ...summary, confirmLabel: 'Share' })) shareDocuments([document.id]);
    });
  }

  return copy === null ? (
    <GoalForm
      title={TITLE}
      document={document}
      values={values}
      onChange={setValues}
      onSubmit={reduceSize}
    />
  ) : (
    <ReductionPreview
      title={TITLE}
      document={document}
      copy={copy}
      onChangeSize={() => setCopy(null)}
    />
  );
}

export function ReduceSizeScreen({ route }: ScreenProps<'ReduceSize'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId} title={TITLE}>
      {({ document }) => <ReduceSizeSteps document={document} />}
    </DocumentLoader>
  );
}
