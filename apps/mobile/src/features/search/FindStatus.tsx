import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { errorMessages } from '../../ui/errorMessages';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { MAX_BAR_FONT_SCALE, spacing, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { MarkupButtons } from '../annotate/MarkupButtons';
import { documentTools } from '../tools/documentTools';
import type { DocumentSource } from '../viewer/useDocumentSource';
import { describeSearch } from './describeSearch';
import type { Find } from './useFind';

const MIN_TEXT_WIDTH = 96;

function getStatusText({ search, matchIndex }: Find, pageCount: number): string {
  if (search === null) return 'Type a word or phrase';
  if (search.errorCode) return errorMessages[search.errorCode].title;
  return describeSearch(search, matchIndex, pageCount);
}

interface FindStatusProps {
  source: DocumentSource;
  find: Find;
}

/** The result of a search, with what can be done about it. */
export function FindStatus({ source, find }: FindStatusProps): ReactElement {
  const navigation = useStackNavigation();
  const { search, currentMatch } = find;
  const statusText = getStatusText(find, source.info.pageCount);
  const hasFailed = search?.errorCode !== undefined;
  const isFinal = hasFailed || (search !== null && search.status !== 'searching');
  const needsRecognition =
    isFinal && search.matches.length === 0 && search.textPageCount < search.searchedPageCount;
  const { fontScale } = useWindowDimensions();
  // A match count is short and stays beside its buttons. A sentence needs a wider column.
  const flexBasis = MIN_TEXT_WIDTH * (currentMatch ? 1 : fontScale);

  useEffect(() => {
    if (isFinal) AccessibilityInfo.announceForAccessibility(statusText);
  }, [isFinal, statusText]);

  return (
    <View style={styles.status}>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.text, { flexBasis }]}
      >
        {statusText}
      </Text>
      {currentMatch && (
        <View style={styles.buttons}>
          <MarkupButtons source={source} region={currentMatch} />
        </View>
      )}
      {hasFailed && <TextButton label="Try again" onPress={() => find.findText(find.queryText)} />}
      {needsRecognition && (
        <TextButton
          label={documentTools.makeSearchable.label}
          onPress={() => navigation.navigate('MakeSearchable', { documentId: source.document.id })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    // The height of the buttons is reserved, so that the page does not move with each keystroke.
    minHeight: TOUCH_TARGET_SIZE + spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, fontVariant: ['tabular-nums'] },
  buttons: { flexDirection: 'row' },
});
