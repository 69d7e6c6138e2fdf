import { DEFAULT_SCAN_SETTINGS, type ScanFilter } from '@paperdesk/contracts';
import { useState, type ReactElement } from 'react';

import type { DraftImage, ImageDraft } from '../../library/images/imageDraft';
import type { ScreenProps } from '../../navigation/routes';
import { BarSections } from '../../ui/BarSections';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { Footer } from '../../ui/Footer';
import type { IconName } from '../../ui/Icon';
import { useDialogs } from '../../ui/overlays/useDialogs';
import { StackScreen } from '../../ui/StackScreen';
import { Toolbar, ToolbarButton } from '../../ui/Toolbar';
import { useImageDraft } from '../create/useImageDraft';
import { CropEditor } from './CropEditor';
import { Photo } from './Photo';
import { ScanCanvas } from './ScanCanvas';
import { ScanLayout } from './ScanLayout';
import { useScanSession } from './useScanSession';

const FILTERS: { filter: ScanFilter; label: string; icon: IconName }[] = [
  { filter: 'original', label: 'Original', icon: 'image-outline' },
  { filter: 'color', label: 'Color', icon: 'palette-outline' },
  { filter: 'grayscale', label: 'Grayscale', icon: 'gradient-horizontal' },
  { filter: 'blackAndWhite', label: 'Black & white', icon: 'circle-half-full' },
];

function ScanEditor({ draft, image }: { draft: ImageDraft; image: DraftImage }): ReactElement {
  const { showMenu } = useDialogs();
  const { scan, changeScan, detectPage, applyScan } = useScanSession(draft, image);
  const [isCropping, setIsCropping] = useState(true);

  function applyToAll(): void {
    const areOthersCropped = draft.images.every((other) => other === image || other.scan?.corners);
    if (areOthersCropped) return applyScan('filter');
    showMenu(`Apply to all ${draft.images.length} pages`, [
      {
        label: 'This look and auto crop',
        description: "Also finds the edges of pages that aren't cropped yet",
        icon: 'auto-fix',
        onPress: () => applyScan('filterAndCrop'),
      },
      {
        label: 'This look only',
        description: 'Every page keeps its own crop',
        icon: 'palette-outline',
        onPress: () => applyScan('filter'),
      },
    ]);
  }

  const cropTools = (
    <Toolbar>
      <ToolbarButton
        label="Detect"
        icon="auto-fix"
        onPress={() => {
          setIsCropping(true);
          detectPage();
        }}
      />
      <ToolbarButton
        label="Whole image"
        icon="crop-free"
        onPress={() => {
          setIsCropping(true);
          changeScan({ corners: null });
        }}
      />
      <ToolbarButton
        label={isCropping ? 'Preview' : 'Corners'}
        icon={isCropping ? 'eye-outline' : 'vector-square'}
        onPress={() => setIsCropping(!isCropping)}
      />
    </Toolbar>
  );
  const filterTools = (
    <Toolbar>
      {FILTERS.map(({ filter, label, icon }) => (
        <ToolbarButton
          key={filter}
          label={label}
          icon={icon}
          isSelected={filter === scan.filter}
          onPress={() => {
            setIsCropping(false);
            changeScan({ filter });
          }}
        />
      ))}
    </Toolbar>
  );

  const controls = (
    <BarSections>
      {cropTools}
      {filterTools}
      <Footer>
        {draft.images.length > 1 && (
          <Button label="Apply to all" variant="secondary" onPress={applyToAll} />
        )}
        <Button label="Done" onPress={() => applyScan('none')} />
      </Footer>
    </BarSections>
  );

  return (
    <ScanLayout title={`Scan page ${draft.images.indexOf(image) + 1}`} controls={controls}>
      <ScanCanvas image={image} scan={DEFAULT_SCAN_SETTINGS} isHidden={!isCropping}>
        {(photo) => (
          <CropEditor
            photo={photo}
            corners={scan.corners}
            onChange={(corners) => changeScan({ corners })}
          />
        )}
      </ScanCanvas>
      {!isCropping && (
        <ScanCanvas image={image} scan={scan}>
          {({ uri, layout }) => (
            <Photo uri={uri} layout={layout} accessibilityLabel="Preview of the page" />
          )}
        </ScanCanvas>
      )}
    </ScanLayout>
  );
}

export function ScanScreen({ route }: ScreenProps<'Scan'>): ReactElement {
  const draft = useImageDraft();
  const image = draft?.images.find(({ path }) => path === route.params.imageId);
  if (draft && image) return <ScanEditor draft={draft} image={image} />;
  return (
    <StackScreen title="Scan">
      <ErrorState errorCode="file_not_found" />
    </StackScreen>
  );
}
