import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getColumnCount, spacing } from './theme';
import { useIsLargeText } from './useIsLargeText';

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width } = useWindowDimensions();
  const columnCount = getColumnCount(width, useIsLargeText() ? 1 : 2);
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.sm },
  cell: { padding: spacing.sm },
});
