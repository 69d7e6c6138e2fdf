import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getImageSize, type ImagePlan } from '../../library/export/imagePlan';
import { listPages } from '../../library/pages/pagePlan';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { PageGrid } from '../pages/PageGrid';
import { PageSelectionBar } from '../pages/PageSelectionBar';
import { usePageSelection } from '../pages/usePageSelection';
import { DocumentLoader } from '../viewer/DocumentLoader';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { describeImageSizes } from './describeImageSizes';
import { useImageExport } from './useImageExport';

const TITLE = 'Export images';

const FORMAT_OPTIONS = [
  { value: 'png', label: 'PNG' },
  { value: 'jpg', label: 'JPG' },
] as const;

const SCALE_OPTIONS = [
  { value: 1, label: '1x' },
  { value: 2, label: '2x' },
] as const;

function ExportForm({ source }: { source: DocumentSource }): ReactElement {
  const { document, inputFile, info } = source;
  const isLargeText = useIsLargeText();
  const [imageFormat, setImageFormat] = useState<ImagePlan['imageFormat']>('png');
  const [scale, setScale] = useState<ImagePlan['scale']>(2);
  const pages = useMemo(() => listPages({ inputFile, geometries: info.pages }), [inputFile, info]);
  const selection = usePageSelection(pages, pages);
  const pageIndexes = selection.selectedPages.map(({ pageIndex }) => pageIndex);
  const imageSizes = selection.selectedPages.map(({ geometry }) => getImageSize(geometry, scale));
  const imageExport = useImageExport(document, { pageIndexes, imageFormat, scale });
  const isEmpty = pageIndexes.length === 0;

  const options = (
    <View style={styles.options}>
      <View style={styles.controls}>
        <View style={styles.control}>
          <SegmentedControl
            label="Format"
            options={FORMAT_OPTIONS}
            value={imageFormat}
            onChange={setImageFormat}
          />
        </View>
        <View style={styles.control}>
          <SegmentedControl
            label="Scale"
            options={SCALE_OPTIONS}
            value={scale}
            onChange={setScale}
          />
        </View>
      </View>
      <Text aria-live="polite" variant="caption" color="textMuted">
        {describeImageSizes(imageSizes, scale)}
        {document.isProtected && ' Images have no password.'}
      </Text>
    </View>
  );
  const footer = (
    <Footer>
      <Button
        label={isLargeText ? 'Save' : 'Save to Photos'}
        variant="secondary"
        disabled={isEmpty}
        onPress={imageExport.startSaving}
      />
      <Button label="Share" disabled={isEmpty} onPress={imageExport.startSharing} />
    </Footer>
  );
  return (
    <StackScreen title={TITLE} footer={footer}>
      <PageSelectionBar pages={pages} selection={selection} />
      <PageGrid pages={pages} selection={selection} header={options} />
    </StackScreen>
  );
}

export function ExportImagesScreen({ route }: ScreenProps<'ExportImages'>): ReactElement {
  return (
    <DocumentLoader documentId={route.params.documentId} title={TITLE}>
      {(source) => <ExportForm source={source} />}
    </DocumentLoader>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm, paddingBottom: spacing.xs },
  controls: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  control: { flexGrow: 1 },
});
