import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Heading } from '../../ui/Heading';
import { spacing, useColors } from '../../ui/theme';

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.section}>
      <View style={[styles.heading, { borderColor: colors.border }]}>
        <Heading>{title}</Heading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, paddingBottom: spacing.md },
  heading: { paddingBottom: spacing.xs, borderBottomWidth: 1 },
});
