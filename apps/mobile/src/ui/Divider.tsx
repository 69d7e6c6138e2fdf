import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useColors } from './theme';

export function Divider(): ReactElement {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({ divider: { height: 1, marginVertical: spacing.xs } });
