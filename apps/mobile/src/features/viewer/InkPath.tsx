import { Path } from '@shopify/react-native-skia';
import type { ComponentProps, ReactElement } from 'react';

type InkPathProps = Pick<ComponentProps<typeof Path>, 'path' | 'color' | 'strokeWidth'>;

/** Draws a centerline with the round caps and joins that the engine writes into the PDF. */
export function InkPath(props: InkPathProps): ReactElement {
  return <Path style="stroke" strokeCap="round" strokeJoin="round" {...props} />;
}
