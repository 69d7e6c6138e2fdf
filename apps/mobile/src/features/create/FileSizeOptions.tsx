import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImageDraft } from '../../library/images/imageDraft';
import { useSettings } from '../../services/libraryHooks';
import { useEngineQuery } from '../../services/useEngineQuery';
import { formatFileSize } from '../../ui/format';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { PRESET_OPTIONS } from '../compress/presetOptions';
import { useEditDraft } from './useImageDraft';

const OPTIONS = [{ value: null, label: 'Full size' }, ...PRESET_OPTIONS];

export function FileSizeOptions({ draft }: { draft: ImageDraft }): ReactElement {
  const editDraft = useEditDraft();
  const { jpgQuality } = useSettings();
  // Order and rotation do not affect the size, so they must not start another estimate.
  const images = draft.images
    .map(({ path, scan }) => ({ path, scan }))
    .sort((first, second) => (first.path < second.path ? -1 : 1));
  const params = { images, jpgQuality, preset: draft.preset };
  const { result, errorCode, isPending } = useEngineQuery('estimatePdfSize', params, 'low');
  const status = errorCode ? "The size couldn't be estimated" : 'Estimating the size…';
  return (
    <View style={styles.container}>
      <SegmentedControl
        label="File size"
        options={OPTIONS}
        value={draft.preset}
        onChange={(preset) => editDraft(() => ({ preset }))}
      />
      <Text variant="caption" color="textMuted" aria-live="polite">
        {result && !isPending
          ? `The PDF will be about ${formatFileSize(result.sizeBytes)}`
          : status}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
