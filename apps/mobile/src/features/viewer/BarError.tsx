import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorText } from '../../ui/ErrorText';
import { spacing } from '../../ui/theme';

/** The error of an input in a bottom bar. It is the bar's first row, so that no control moves. */
export function BarError({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ErrorText message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
});
