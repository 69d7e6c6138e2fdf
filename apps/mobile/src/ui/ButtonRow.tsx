import { Children, createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from './theme';

/** True for buttons in a fixed bar, where fully scaled labels would leave no room for content. */
export const IsInBarContext = createContext(false);

interface ButtonRowProps {
  isInBar?: boolean;
  children: ReactNode;
}

/** Lays buttons out side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ isInBar = false, children }: ButtonRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, fontScale <= 1 && styles.balancedCell];
  return (
    <IsInBarContext value={isInBar}>
      <View style={styles.row}>
        {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
      </View>
    </IsInBarContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  balancedCell: { minWidth: '40%' },
});
