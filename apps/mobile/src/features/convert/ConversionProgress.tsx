import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { ConversionInput } from '../../conversion/conversionClient';
import { EmptyState } from '../../ui/EmptyState';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { OFFICE_KINDS } from './officeKinds';

interface ConversionProgressProps {
  input: ConversionInput;
  uploadFraction: number;
}

export function ConversionProgress({
  input,
  uploadFraction,
}: ConversionProgressProps): ReactElement {
  const colors = useColors();
  const isUploading = uploadFraction < 1;
  return (
    <EmptyState
      icon={OFFICE_KINDS[input.kind].icon}
      title={input.inputName}
      message="Keep Paperdesk open. The server deletes its copy as soon as your PDF is ready."
    >
      <View style={styles.progress}>
        <View style={styles.status}>
          <Text variant="bodyStrong" aria-live="polite" style={styles.label}>
            {isUploading ? 'Uploading…' : 'Converting…'}
          </Text>
          {isUploading ? (
            <Text color="textMuted">{Math.floor(uploadFraction * 100)}%</Text>
          ) : (
            <ActivityIndicator color={colors.accent} />
          )}
        </View>
        {isUploading ? (
          <ProgressBar accessibilityLabel="Upload" fraction={uploadFraction} />
        ) : (
          <Text variant="caption" color="textMuted">
            A long document can take a minute.
          </Text>
        )}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
});
