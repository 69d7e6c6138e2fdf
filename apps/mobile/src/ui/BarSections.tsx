import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FORM_WIDTH } from './theme';
import { useIsLargeText } from './useIsLargeText';
import { useIsShortWindow } from './useIsShortWindow';

const MIN_SECTION_WIDTH = 280;

/** Stacks the sections of a bottom bar, or puts them side by side where they fit, as in landscape. */
export function BarSections({ children }: { children: ReactNode }): ReactElement {
  const isShortWindow = useIsShortWindow();
  // Large labels overflow half of a tablet's width.
  const isStacked = useIsLargeText() && !isShortWindow;
  const sectionStyle = [styles.section, isStacked && styles.stacked];
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={sectionStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SECTION_WIDTH, maxWidth: MAX_FORM_WIDTH },
  stacked: { flexBasis: '100%' },
});
