import type { ReactElement } from 'react';

import { ScrollContent } from '../../ui/ScrollContent';
import { TabScreen } from '../../ui/TabScreen';
import { Tile } from '../../ui/Tile';
import { TileGrid } from '../../ui/TileGrid';
import { useOfficeConversion } from '../convert/useOfficeConversion';
import { UnfinishedDraftRow } from './UnfinishedDraftRow';
import { useImportFiles } from './useImportFiles';
import { usePhotoToPdf } from './usePhotoToPdf';

export function CreateScreen(): ReactElement {
  const startPhotoToPdf = usePhotoToPdf();
  const startConversion = useOfficeConversion();
  const importFiles = useImportFiles();
  return (
    <TabScreen title="Create">
      <ScrollContent isFullWidth>
        <UnfinishedDraftRow />
        <TileGrid>
          <Tile
            isPrimary
            label="From photos"
            description="Combine pictures into one PDF"
            icon="image-multiple-outline"
            onPress={() => startPhotoToPdf('photos')}
          />
          <Tile
            label="From camera"
            description="Photograph one page at a time"
            icon="camera-outline"
            onPress={() => startPhotoToPdf('camera')}
          />
          <Tile
            label="From Word"
            description="DOC or DOCX. Needs internet"
            icon="file-word-outline"
            onPress={() => startConversion('word')}
          />
          <Tile
            label="From Excel"
            description="XLS or XLSX. Needs internet"
            icon="file-excel-outline"
            onPress={() => startConversion('excel')}
          />
          <Tile
            label="Import PDF"
            description="Add a file you already have"
            icon="file-import-outline"
            onPress={importFiles}
          />
        </TileGrid>
      </ScrollContent>
    </TabScreen>
  );
}
