import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackNavigation } from '../../navigation/routes';
import { formatCount } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { CORNER_RADIUS, spacing, useColors } from '../../ui/theme';
import { useImageDraft } from './useImageDraft';

export function UnfinishedDraftRow(): ReactElement | null {
  const colors = useColors();
  const navigation = useStackNavigation();
  const draft = useImageDraft();
  if (draft === undefined || draft.images.length === 0) return null;
  return (
    <View style={[styles.frame, { borderColor: colors.outline }]}>
      <ListRow
        label="Finish your PDF"
        description={`${formatCount(draft.images.length, 'page')} · ${draft.name}`}
        icon="history"
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => navigation.navigate('ImageArrange')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, borderWidth: 1, borderRadius: CORNER_RADIUS },
});
