import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';

import { createPreviewPlatform } from './browser/previewPlatform';
import { startSession } from './browser/serverApi';

/** The browser preview's entry point. */
async function startPreview(): Promise<void> {
  const [config] = await Promise.all([
    startSession(),
    LoadSkiaWeb({ locateFile: (fileName) => `/canvaskit/${fileName}` }),
  ]);
  // Skia binds to CanvasKit when it is first imported, so the app is imported afterwards.
  const { App } = await import('../src/App');
  const platform = createPreviewPlatform();
  registerRootComponent(() => <App platform={platform} serverUrl={config.serverUrl} />);
}

void startPreview();
