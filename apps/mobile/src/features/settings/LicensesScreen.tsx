import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { useOverlays } from '../../ui/overlays/overlayContext';
import { Sheet } from '../../ui/overlays/Sheet';
import { StackScreen } from '../../ui/StackScreen';
import { Text } from '../../ui/Text';
import { MAX_FORM_WIDTH, spacing } from '../../ui/theme';
import licenseList from './licenses.json';

type Component = (typeof licenseList.components)[number];

const paragraphs: Record<string, string> = licenseList.paragraphs;

export function LicensesScreen(): ReactElement {
  const { showSheet } = useOverlays();

  function showNotice({ name, paragraphIds }: Component): void {
    void showSheet((close) => (
      <Sheet title={name} onDismiss={() => close(null)}>
        {paragraphIds.split(' ').map((paragraphId, index) => (
          <Text key={index} variant="caption">
            {paragraphs[paragraphId]}
          </Text>
        ))}
      </Sheet>
    ));
  }

  return (
    <StackScreen title="Third-party licenses">
      <FlashList
        data={licenseList.components}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.content}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListRow
              label={item.name}
              description={item.license}
              trailing={<Icon name="chevron-right" color="textMuted" />}
              onPress={() => showNotice(item)}
            />
          </View>
        )}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});
