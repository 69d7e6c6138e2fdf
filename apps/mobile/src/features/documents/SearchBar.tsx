import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';
import { spacing, useColors } from '../../ui/theme';
import { SortButton } from './SortButton';

interface SearchBarProps {
  query: string;
  onChangeQuery: (query: string) => void;
}

/** The search box and the sort control. */
export function SearchBar({ query, onChangeQuery }: SearchBarProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.bar, { borderColor: colors.border }]}>
      <View style={styles.field}>
        <TextField
          label="Search documents"
          icon="magnify"
          placeholder="Search"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={onChangeQuery}
          trailing={
            query !== '' && (
              <IconButton
                icon="close-circle-outline"
                color="textMuted"
                accessibilityLabel="Clear search"
                onPress={() => onChangeQuery('')}
              />
            )
          }
        />
      </View>
      <SortButton />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
  },
  field: { flex: 1 },
});
