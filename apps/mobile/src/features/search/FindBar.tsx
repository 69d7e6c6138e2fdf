import { MAX_QUERY_LENGTH } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BarSections } from '../../ui/BarSections';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { TextField } from '../../ui/TextField';
import { MAX_BAR_FONT_SCALE, spacing } from '../../ui/theme';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { FindStatus } from './FindStatus';
import type { Find } from './useFind';

interface FindBarProps {
  source: DocumentSource;
  find: Find;
}

/** Replaces the Viewer's toolbar, so that it sits on the keyboard within reach of a thumb. */
export function FindBar({ source, find }: FindBarProps): ReactElement {
  const hasMatch = find.currentMatch !== undefined;
  useBackButton(find.closeFind);

  function showMatch(step: 1 | -1): void {
    Keyboard.dismiss();
    find.stepMatch(step);
  }

  return (
    <View onAccessibilityEscape={find.closeFind}>
      <BarSections>
        <FindStatus source={source} find={find} />
        <View style={styles.controls}>
          <View style={styles.field}>
            <TextField
              label="Find in document"
              icon="magnify"
              placeholder="Find"
              autoFocus
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="search"
              disableFullscreenUI
              maxLength={MAX_QUERY_LENGTH}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              value={find.queryText}
              onChangeText={find.findText}
            />
          </View>
          <IconButton
            icon="chevron-up"
            accessibilityLabel="Previous match"
            disabled={!hasMatch}
            onPress={() => showMatch(-1)}
          />
          <IconButton
            icon="chevron-down"
            accessibilityLabel="Next match"
            disabled={!hasMatch}
            onPress={() => showMatch(1)}
          />
        </View>
      </BarSections>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  field: { flex: 1, marginRight: spacing.xs },
});
