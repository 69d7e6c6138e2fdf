import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { App } from './src/App';
import { createDevicePlatform } from './src/platform/device/devicePlatform';
import { EngineWebView } from './src/platform/device/engine/EngineWebView';
import { createWebViewTransport } from './src/platform/device/engine/webViewTransport';
import { createRaygunCrashReporter } from './src/platform/device/raygunCrashReporter';

/** Expo inlines the value. app.config.ts refuses to build a release without it. */
const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

const engineTransport = createWebViewTransport();
const crashReporter = createRaygunCrashReporter({
  apiKey: process.env.EXPO_PUBLIC_RAYGUN_API_KEY,
  endpointUrl: process.env.EXPO_PUBLIC_RAYGUN_URL,
  appVersion: Constants.expoConfig?.version ?? '',
});
const platform = createDevicePlatform({ crashReporter, engineTransport });

function Root(): ReactElement {
  return (
    <>
      <EngineWebView transport={engineTransport} />
      <App platform={platform} serverUrl={SERVER_URL} onReady={SplashScreen.hide} />
    </>
  );
}

void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
