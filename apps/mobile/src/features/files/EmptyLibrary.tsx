import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useImportFiles } from '../create/useImportFiles';
import { usePhotoToPdf } from '../create/usePhotoToPdf';

export function EmptyLibrary(): ReactElement {
  const startPhotoToPdf = usePhotoToPdf();
  const importFiles = useImportFiles();
  return (
    <EmptyState
      icon="file-document-outline"
      title="No documents yet"
      message="Turn photos into a PDF, or import one to read, mark up and sign."
    >
      <Button label="Photo to PDF" icon="image-outline" onPress={() => startPhotoToPdf('photos')} />
      <Button
        label="Scan with camera"
        icon="camera-outline"
        variant="secondary"
        onPress={() => startPhotoToPdf('camera')}
      />
      <Button
        label="Import file"
        icon="file-import-outline"
        variant="secondary"
        onPress={importFiles}
      />
    </EmptyState>
  );
}
