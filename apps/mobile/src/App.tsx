import type { ErrorCode } from '@paperdesk/contracts';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { InterruptedConversionNotice } from './features/convert/InterruptedConversionNotice';
import { BackgroundLock } from './features/privacy/BackgroundLock';
import { LostEditNotice } from './features/recovery/LostEditNotice';
import { RecoveryScreen } from './features/recovery/RecoveryScreen';
import { PageViewProvider } from './features/viewer/PageViewProvider';
import { lockAllDocuments } from './library/locking';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/platform';
import { ServicesContext } from './services/services';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { FailureScreen } from './startup/FailureScreen';
import { getEngineClient, type AppServices } from './startup/openServices';
import { useStartup } from './startup/useStartup';
import { OverlayProvider } from './ui/overlays/OverlayProvider';
import { useColors } from './ui/theme';
import { useAppFonts } from './ui/useAppFonts';

interface AppProps {
  platform: Platform;
  /** The base URL of the conversion server. */
  serverUrl: string;
  /** Called when the first screen, or the start-up error, has rendered. */
  onReady?: () => void;
}

interface StartupFailureProps {
  platform: Platform;
  errorCode: ErrorCode;
  onRetry: () => Promise<boolean>;
}

function StartupFailure({ platform, errorCode, onRetry }: StartupFailureProps): ReactElement {
  if (errorCode !== 'database_unreadable' && errorCode !== 'database_too_new') {
    return <FailureScreen errorCode={errorCode} onRetry={() => void onRetry()} />;
  }
  const engine = getEngineClient(platform);
  return (
    <RecoveryScreen platform={platform} engine={engine} errorCode={errorCode} onRetry={onRetry} />
  );
}

function Screens({ services }: { services: AppServices }): ReactElement {
  const { platform, engine, library, reportError } = services;
  // An effect runs after the first screen has rendered.
  useEffect(() => engine.preloadPage(), [engine]);

  function handleRenderError(error: unknown): void {
    // The navigator, which locks a document when its screens close, has been unmounted.
    lockAllDocuments(library);
    reportError(error, 'render');
  }

  return (
    <ServicesContext value={services}>
      <BackgroundLock onError={reportError}>
        <ErrorBoundary onError={handleRenderError}>
          <OverlayProvider onError={reportError}>
            <PageViewProvider lifecycle={platform.lifecycle}>
              <RootNavigator />
            </PageViewProvider>
            <InterruptedConversionNotice />
            <LostEditNotice />
          </OverlayProvider>
        </ErrorBoundary>
      </BackgroundLock>
    </ServicesContext>
  );
}

export function App({ platform, serverUrl, onReady }: AppProps): ReactElement {
  const colors = useColors();
  const startup = useStartup(platform, serverUrl);
  const isReady = useAppFonts() && startup.status !== 'loading';
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.chrome }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        {isReady && startup.status === 'failed' && (
          <StartupFailure
            platform={platform}
            errorCode={startup.errorCode}
            onRetry={startup.retry}
          />
        )}
        {isReady && startup.status === 'ready' && <Screens services={startup.services} />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
