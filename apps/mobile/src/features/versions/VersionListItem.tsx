import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { VersionRow } from '../../library/schema';
import { formatCount, formatDate, formatFileSize } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { spacing, useColors } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';

const OPERATION_LABELS: Record<VersionRow['operation'], string> = {
  sign: 'Before signing',
  flatten: 'Before flattening annotations',
  pages: 'Before changing pages',
  fill: 'Before filling in the form',
  recognize: 'Before making it searchable',
  protect: 'Before adding a password',
  unprotect: 'Before removing the password',
};

const timeFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

interface VersionListItemProps {
  version: VersionRow;
  onRestore: () => void;
}

export function VersionListItem({ version, onRestore }: VersionListItemProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const { operation, replacedAt, pageCount, sizeBytes } = version;
  const label = OPERATION_LABELS[operation];
  const dateText = `${formatDate(replacedAt)}, ${timeFormat.format(new Date(replacedAt))}`;
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <ListRow
        icon={isLargeText ? undefined : 'history'}
        label={label}
        description={`${dateText}\n${formatCount(pageCount, 'page')} · ${formatFileSize(sizeBytes)}`}
        accessibilityLabel={`Restore: ${label}`}
        trailing={
          isLargeText ? (
            <Icon name="restore" color="accent" />
          ) : (
            <Text variant="label" color="accent">
              Restore
            </Text>
          )
        }
        onPress={onRestore}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs, borderBottomWidth: 1 } });
