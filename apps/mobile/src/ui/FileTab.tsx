import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CORNER_RADIUS, spacing } from './theme';

interface FileTabProps {
  color: string;
  height: number;
  children?: ReactNode;
}

/** The cut tab of a manila file: a rounded left corner and a slanted right edge. */
export function FileTab({ color, height, children }: FileTabProps): ReactElement {
  return (
    <View style={styles.tab}>
      <View style={[styles.body, { height, backgroundColor: color }]}>{children}</View>
      <View
        style={[
          styles.slant,
          { borderBottomColor: color, borderBottomWidth: height, borderRightWidth: height * 0.6 },
        ]}
      />
    </View>
  );
}

// The negative margins overlap adjacent shapes, so that pixel rounding leaves no seam.
const styles = StyleSheet.create({
  tab: { flexDirection: 'row', flexShrink: 1, marginBottom: -1 },
  body: {
    flexShrink: 1,
    minWidth: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: CORNER_RADIUS,
  },
  slant: { marginLeft: -StyleSheet.hairlineWidth, borderRightColor: 'transparent' },
});
