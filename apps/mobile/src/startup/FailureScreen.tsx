import type { ErrorCode } from '@paperdesk/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '../ui/ErrorState';
import { useColors } from '../ui/theme';

interface FailureScreenProps {
  errorCode: ErrorCode;
  onRetry: () => void;
}

/** Replaces the navigator when the app cannot start or render. */
export function FailureScreen({ errorCode, onRetry }: FailureScreenProps): ReactElement {
  const colors = useColors();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.surface }]}>
      <ErrorState errorCode={errorCode} onRetry={onRetry} />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
