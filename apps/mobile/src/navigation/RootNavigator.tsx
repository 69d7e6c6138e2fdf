import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { AnnotateScreen } from '../features/annotate/AnnotateScreen';
import { ReduceSizeScreen } from '../features/compress/ReduceSizeScreen';
import { ConversionScreen } from '../features/convert/ConversionScreen';
import { CreateScreen } from '../features/create/CreateScreen';
import { ImageArrangeScreen } from '../features/create/ImageArrangeScreen';
import { useDraftRecovery } from '../features/create/useDraftRecovery';
import { ExportImagesScreen } from '../features/export/ExportImagesScreen';
import { FilesScreen } from '../features/files/FilesScreen';
import { useSaveFormsOnLeave } from '../features/forms/useSaveFormsOnLeave';
import { useIncomingFiles } from '../features/incoming/useIncomingFiles';
import { MakeSearchableScreen } from '../features/ocr/MakeSearchableScreen';
import { MergeScreen } from '../features/pages/MergeScreen';
import { PagesScreen } from '../features/pages/PagesScreen';
import { SplitScreen } from '../features/pages/SplitScreen';
import { ProtectScreen } from '../features/protect/ProtectScreen';
import { RedactScreen } from '../features/redact/RedactScreen';
import { ScanScreen } from '../features/scan/ScanScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { SignaturePadScreen } from '../features/sign/SignaturePadScreen';
import { SignScreen } from '../features/sign/SignScreen';
import { ChooseDocumentScreen } from '../features/tools/ChooseDocumentScreen';
import { ToolsScreen } from '../features/tools/ToolsScreen';
import { VersionsScreen } from '../features/versions/VersionsScreen';
import { ViewerScreen } from '../features/viewer/ViewerScreen';
import { useColors } from '../ui/theme';
import type { StackParams, TabParams } from './routes';
import { TabBar } from './TabBar';
import { useLockOnLeave } from './useLockOnLeave';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<StackParams>();

/** On these screens a horizontal drag edits content, so it must not start iOS's back swipe. */
const EDITOR_OPTIONS = { gestureEnabled: false };

/** On these screens content follows a horizontal drag, so the back swipe starts only at the edge. */
const EDGE_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

/** Keeps the license texts from being evaluated at start-up. */
function loadLicensesScreen(): ComponentType {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return require('../features/settings/LicensesScreen').LicensesScreen;
}

function TabNavigator(): ReactElement {
  useDraftRecovery();
  useIncomingFiles();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Files" component={FilesScreen} />
      <Tab.Screen name="Create" component={CreateScreen} />
      <Tab.Screen name="Tools" component={ToolsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const colors = useColors();
  const saveOtherForms = useSaveFormsOnLeave();
  const lockClosedDocuments = useLockOnLeave();

  function handleStateChange(state: NavigationState | undefined): void {
    // Saving needs the password, so it is queued first.
    saveOtherForms(state);
    lockClosedDocuments(state);
  }
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.surface } };
  return (
    <NavigationContainer theme={theme} onStateChange={handleStateChange}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Conversion" component={ConversionScreen} />
        <Stack.Screen name="Viewer" component={ViewerScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Split" component={SplitScreen} />
        <Stack.Screen name="Merge" component={MergeScreen} />
        <Stack.Screen name="ExportImages" component={ExportImagesScreen} />
        <Stack.Screen name="Protect" component={ProtectScreen} />
        <Stack.Screen name="ChooseDocument" component={ChooseDocumentScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Screen name="Licenses" getComponent={loadLicensesScreen} />
        <Stack.Screen name="Versions" component={VersionsScreen} />
        <Stack.Screen name="MakeSearchable" component={MakeSearchableScreen} />
        <Stack.Screen name="ReduceSize" component={ReduceSizeScreen} options={EDGE_SWIPE_OPTIONS} />
        <Stack.Group screenOptions={EDITOR_OPTIONS}>
          <Stack.Screen name="ImageArrange" component={ImageArrangeScreen} />
          <Stack.Screen name="Annotate" component={AnnotateScreen} />
          <Stack.Screen name="Sign" component={SignScreen} />
          <Stack.Screen name="SignaturePad" component={SignaturePadScreen} />
          <Stack.Screen name="Pages" component={PagesScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="Redact" component={RedactScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
