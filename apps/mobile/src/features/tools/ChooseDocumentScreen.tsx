import { useCallback, useMemo, type ReactElement } from 'react';

import { getDocument } from '../../library/documents';
import type { DocumentRow } from '../../library/schema';
import type { ScreenProps } from '../../navigation/routes';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Footer } from '../../ui/Footer';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { useTask, type Task } from '../../ui/overlays/useTask';
import { StackScreen } from '../../ui/StackScreen';
import { SearchableDocumentList } from '../documents/SearchableDocumentList';
import { useDocumentSearch } from '../documents/useDocumentSearch';
import { usePickDocuments } from '../documents/usePickDocuments';
import { documentTools, isToolApplicable } from './documentTools';

/** Chooses the document for a tool, and is then replaced by the tool's screen. */
export function ChooseDocumentScreen({
  route,
  navigation,
}: ScreenProps<'ChooseDocument'>): ReactElement {
  const { toolId } = route.params;
  const { chooserTitle, icon, routeName, requiresProtection } = documentTools[toolId];
  const { library } = useServices();
  const { showMessage } = useDialogs();
  const pickDocuments = usePickDocuments();
  const runTask = useTask();
  const allDocuments = useRows('documents');
  const documents = useMemo(
    () => allDocuments.filter((document) => isToolApplicable(toolId, document)),
    [allDocuments, toolId],
  );
  const search = useDocumentSearch(documents);
  const openTool = useCallback(
    ({ id }: DocumentRow) => {
      // A second tap can arrive after this screen has been replaced.
      if (navigation.isFocused()) navigation.replace(routeName, { documentId: id });
    },
    [navigation, routeName],
  );

  async function importDocument(task: Task): Promise<void> {
    const staysUnlocked = isToolApplicable(toolId, { isProtected: true });
    const [documentId] = await pickDocuments(task, { allowMultiple: false, staysUnlocked });
    if (documentId === undefined) return;
    const document = getDocument(library, documentId);
    if (isToolApplicable(toolId, document)) return openTool(document);
    await showMessage({
      title: document.isProtected ? 'This PDF already has a password' : 'This PDF has no password',
      message: `“${document.name}” was added to your files as it is.`,
    });
  }

  const noCandidateTitle = requiresProtection
    ? 'No protected documents'
    : 'All your documents are protected';
  const footer = (
    <Footer>
      <Button
        label="Import file"
        icon="file-import-outline"
        variant={documents.length === 0 ? 'primary' : 'secondary'}
        onPress={() => runTask(importDocument)}
      />
    </Footer>
  );
  return (
    <StackScreen title={chooserTitle} footer={footer}>
      {documents.length === 0 ? (
        <EmptyState
          icon={icon}
          title={allDocuments.length === 0 ? 'No documents yet' : noCandidateTitle}
          message="Import a PDF, a picture, or a Word or Excel file to use this tool."
        />
      ) : (
        <SearchableDocumentList search={search} onPress={openTool} />
      )}
    </StackScreen>
  );
}
