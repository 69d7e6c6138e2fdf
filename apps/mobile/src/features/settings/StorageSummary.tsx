import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { measureStorageUsage, sumFileSizes } from '../../library/storageUsage';
import { useRows } from '../../services/libraryHooks';
import { useServices } from '../../services/services';
import { formatCount, formatFileSize } from '../../ui/format';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Text } from '../../ui/Text';

export function StorageSummary(): ReactElement {
  const { library } = useServices();
  const { reportError } = useOverlays();
  const documents = useRows('documents');
  const versions = useRows('versions');
  const signatures = useRows('signatures');
  const [measuredBytes, setMeasuredBytes] = useState<number>();
  useEffect(() => {
    let isCurrent = true;
    measureStorageUsage(library).then((sizeBytes) => {
      if (isCurrent) setMeasuredBytes(sizeBytes);
    }, reportError);
    return () => {
      isCurrent = false;
    };
  }, [library, reportError, documents, versions, signatures]);

  const totalBytes = measuredBytes ?? sumFileSizes([...documents, ...versions]);
  return (
    <View accessible>
      <View style={styles.total}>
        <Text variant="bodyStrong">Storage used</Text>
        <Text variant="bodyStrong">{formatFileSize(totalBytes)}</Text>
      </View>
      <Text variant="caption" color="textMuted">
        {formatCount(documents.length, 'document')}, plus previews, drafts and earlier versions
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
