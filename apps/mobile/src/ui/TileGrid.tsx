import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getColumnCount, spacing } from './theme';

/** From this font scale a tile's label needs the full width of a phone. */
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function TileGrid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = getColumnCount(width, fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2);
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
