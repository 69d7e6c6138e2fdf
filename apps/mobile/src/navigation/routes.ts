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

/** Parameters are identifiers only. A password never enters the navigation state. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ImageArrange: undefined;
  Conversion: { kind: 'word' | 'excel'; inputPath: string; inputName: string };
  Viewer: { documentId: string };
  Annotate: { documentId: string; pageIndex: number };
  Sign: { documentId: string; pageIndex: number; newSignatureId?: string };
  SignaturePad: { documentId: string; pageIndex: number } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useStackNavigation(): NativeStackNavigationProp<StackParams> {
  return useNavigation();
}
