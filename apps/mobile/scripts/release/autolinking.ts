import { runExpoTool } from './expoCli';

interface ExpoModule {
  packageName: string;
  debugOnly?: boolean;
  pods?: { podspecDir: string }[];
  projects?: { sourceDir: string }[];
}

interface NativeLibrary {
  root: string;
  platforms: { android?: { sourceDir: string } };
}

function runAutolinking<Output>(command: string, platformName: string): Output {
  return JSON.parse(runExpoTool('autolinking', [command, '--platform', platformName, '--json']));
}

export function listExpoModules(platformName: 'apple' | 'android'): ExpoModule[] {
  return runAutolinking<{ modules: ExpoModule[] }>('resolve', platformName).modules;
}

/** Returns the React Native libraries that an Android build links. */
export function listNativeLibraries(): NativeLibrary[] {
  type Output = { dependencies: Record<string, NativeLibrary> };
  return Object.values(runAutolinking<Output>('react-native-config', 'android').dependencies);
}
