import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FORM_WIDTH } from '../../ui/theme';

const MIN_SECTION_WIDTH = 320;

/** Stacks the sections of a bottom bar, or puts them side by side where they fit, as in landscape. */
export function BarSections({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.section}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center' },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_SECTION_WIDTH, maxWidth: MAX_FORM_WIDTH },
});
