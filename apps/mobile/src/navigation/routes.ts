import type { RedactionRegion } from '@paperdesk/contracts';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabParams = {
  Files: undefined;
  Create: undefined;
  Tools: undefined;
};

export type DocumentToolId =
  | 'split'
  | 'sign'
  | 'organizePages'
  | 'exportImages'
  | 'reduceSize'
  | 'protect'
  | 'removePassword'
  | 'makeSearchable'
  | 'redact';

/** Parameters are identifiers and positions. A password never enters the navigation state. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ImageArrange: undefined;
  Conversion: { kind: 'word' | 'excel'; inputPath: string; inputName: string };
  Viewer: { documentId: string };
  Annotate: { documentId: string; pageIndex: number };
  Sign: { documentId: string; pageIndex?: number; widgetId?: string; newSignatureId?: string };
  SignaturePad: { documentId: string; pageIndex: number; widgetId?: string } | undefined;
  Pages: { documentId: string; pageIndex?: number };
  Split: { documentId: string };
  Merge: { documentIds: string[] };
  ExportImages: { documentId: string };
  Protect: { documentId: string };
  ChooseDocument: { toolId: DocumentToolId };
  Settings: undefined;
  Licenses: undefined;
  Versions: { documentId: string };
  Scan: { imageId: string };
  MakeSearchable: { documentId: string };
  ReduceSize: { documentId: string };
  Redact: { documentId: string; regions?: RedactionRegion[] };
};

export type DocumentRouteName =
  | 'Split'
  | 'Sign'
  | 'Pages'
  | 'ExportImages'
  | 'ReduceSize'
  | 'Protect'
  | 'MakeSearchable'
  | 'Redact';

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
