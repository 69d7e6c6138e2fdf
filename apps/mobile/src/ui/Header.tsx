import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useIsShortWindow } from './useIsShortWindow';

/** A screen's top row. In landscape it is hidden while typing, or no room would remain for a field. */
export function Header({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isHidden = useIsKeyboardVisible() && isShortWindow;
  return <View style={[styles.row, style, isHidden && styles.hidden]}>{children}</View>;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, hidden: { display: 'none' } });
