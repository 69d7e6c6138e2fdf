import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from './Text';
import { textStyles } from './theme';

const MAX_OWN_FONT_SCALE = 1.5;
const BODY_TO_TITLE_RATIO = textStyles.body.fontSize / textStyles.title.fontSize;

/** A heading in content. It starts large, so above 150% it grows only to match the body text. */
export function Heading(props: ComponentProps<typeof Text>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const maxScale = Math.max(MAX_OWN_FONT_SCALE, fontScale * BODY_TO_TITLE_RATIO);
  return <Text role="heading" variant="title" maxFontSizeMultiplier={maxScale} {...props} />;
}
