import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { DocumentRow } from '../../library/schema';
import { formatCount, formatDate } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { DocumentThumbnail } from './DocumentThumbnail';

const NO_BREAK_SPACE = '\u00A0';

/** The callbacks must keep their identity, or every row renders again with its list. */
export interface DocumentCallbacks {
  onPress: (document: DocumentRow) => void;
  /** Called by a long press and by the more button, which appears only with this callback. */
  onShowMenu?: (document: DocumentRow) => void;
}

interface DocumentListItemProps extends DocumentCallbacks {
  document: DocumentRow;
  /** If defined, the row is a check box. */
  isSelected?: boolean;
}

export const DocumentListItem = memo(function DocumentListItem({
  document,
  isSelected,
  onPress,
  onShowMenu,
}: DocumentListItemProps): ReactElement {
  const colors = useColors();
  // The end of a name, such as "(redacted)", is what tells a copy from its original.
  const nameLineCount = Math.ceil(3 * useWindowDimensions().fontScale);
  const { name, pageCount, updatedAt, isProtected, isPageCountUnknown } = document;
  const dateText = formatDate(updatedAt);
  const details = isPageCountUnknown ? [dateText] : [formatCount(pageCount, 'page'), dateText];
  return (
    <View
      style={[
        styles.row,
        { borderColor: colors.border },
        isSelected && { backgroundColor: colors.accentTint },
      ]}
    >
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        accessibilityLabel={[name, ...details, ...(isProtected ? ['protected'] : [])].join(', ')}
        onPress={() => onPress(document)}
        onLongPress={onShowMenu && (() => onShowMenu(document))}
        style={styles.content}
      >
        <DocumentThumbnail document={document} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={nameLineCount}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {details.map((detail) => detail.replaceAll(' ', NO_BREAK_SPACE)).join(' · ')}
          </Text>
        </View>
        {isSelected !== undefined && (
          <View style={styles.checkBox}>
            <Icon
              name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color={isSelected ? 'accent' : 'outline'}
            />
          </View>
        )}
      </Touchable>
      {onShowMenu && (
        <IconButton
          icon="dots-vertical"
          color="textMuted"
          accessibilityLabel={`More actions for ${name}`}
          onPress={() => onShowMenu(document)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', paddingRight: spacing.xs, borderBottomWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingHorizontal: spacing.md },
  checkBox: { padding: spacing.md },
});
