import { MAX_QUERY_LENGTH } from '@paperdesk/contracts';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IsInBarContext } from '../../ui/ButtonRow';
import { errorMessages } from '../../ui/errorMessages';
import { IconButton } from '../../ui/IconButton';
import { useBackButton } from '../../ui/overlays/useBackButton';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import { documentTools } from '../tools/documentTools';
import { describeSearch } from './describeSearch';
import type { Find } from './useFind';

const MIN_STATUS_WIDTH = 96;

interface FindBarProps {
  documentId: string;
  find: Find;
}

function getStatusText({ search, matchIndex }: Find): string {
  if (search === null) return 'Type a word or phrase';
  if (search.errorCode) return errorMessages[search.errorCode].title;
  return describeSearch(search, matchIndex);
}

function FindStatus({ documentId, find }: FindBarProps): ReactElement {
  const navigation = useStackNavigation();
  const { search } = find;
  const statusText = getStatusText(find);
  const hasFailed = search?.errorCode !== undefined;
  const isFinal = hasFailed || (search !== null && search.status !== 'searching');
  const needsRecognition =
    isFinal && search.matches.length === 0 && search.textPageCount < search.searchedPageCount;

  useEffect(() => {
    if (isFinal) AccessibilityInfo.announceForAccessibility(statusText);
  }, [isFinal, statusText]);

  return (
    <View style={styles.status}>
      <Text variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.statusText}>
        {statusText}
      </Text>
      {hasFailed && <Button label="Try again" onPress={() => find.findText(find.queryText)} />}
      {needsRecognition && (
        <Button
          label={documentTools.makeSearchable.label}
          onPress={() => navigation.navigate('MakeSearchable', { documentId })}
        />
      )}
    </View>
  );
}

/** Replaces the Viewer's toolbar, so that it sits on the keyboard within reach of a thumb. */
export function FindBar({ documentId, find }: FindBarProps): ReactElement {
  const hasMatch = find.matchIndex >= 0;
  useBackButton(find.closeFind);

  function showMatch(step: 1 | -1): void {
    Keyboard.dismiss();
    find.stepMatch(step);
  }

  return (
    <View onAccessibilityEscape={find.closeFind} style={styles.bar}>
      <IsInBarContext value>
        <FindStatus documentId={documentId} find={find} />
      </IsInBarContext>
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  statusText: { flexGrow: 1, flexBasis: MIN_STATUS_WIDTH, fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', alignItems: 'center' },
  field: { flex: 1, marginRight: spacing.xs },
});
