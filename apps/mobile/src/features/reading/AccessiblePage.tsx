import type { LinkTarget, PageGeometry, PageLink, Rect } from '@paperdesk/contracts';
import { getPdfToDisplayMatrix, transformRect, uniteRects } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { PageAnchor } from '../viewer/PageAnchor';
import type { PageViewController } from '../viewer/usePageView';
import { getTextInRect, listParagraphs } from './pageElements';
import type { PageContent } from './usePageLoader';

const ACTIVATE_ACTIONS = [{ name: 'activate' }];

interface AccessibleAreaProps extends Pick<ViewProps, 'role' | 'style' | 'accessibilityHint'> {
  label: string;
  onActivate?: () => void;
}

/** An invisible element for screen readers. Touches pass through it to the page. */
export function AccessibleArea({
  label,
  onActivate,
  style,
  ...props
}: AccessibleAreaProps): ReactElement {
  return (
    <View
      accessible
      accessibilityLabel={label}
      accessibilityActions={onActivate && ACTIVATE_ACTIONS}
      // TalkBack's double tap sends the action, and VoiceOver's sends the tap.
      onAccessibilityAction={onActivate}
      onAccessibilityTap={onActivate}
      style={[styles.area, style]}
      {...props}
    />
  );
}

/** Percentages let the elements follow the zoom without an animated style each. */
export function getAreaStyle(pdfRect: Rect, page: PageGeometry): ViewStyle {
  const { x, y, width, height } = transformRect(pdfRect, getPdfToDisplayMatrix(page));
  return {
    left: `${(100 * x) / page.width}%`,
    top: `${(100 * y) / page.height}%`,
    width: `${(100 * width) / page.width}%`,
    height: `${(100 * height) / page.height}%`,
  };
}

interface AccessiblePageProps {
  controller: PageViewController;
  pageIndex: number;
  page: PageGeometry;
  content: PageContent;
  onFollowLink: (target: LinkTarget) => void;
}

/** Exposes a page's paragraphs and links to screen readers, at their positions on the page. */
export function AccessiblePage({
  controller,
  pageIndex,
  page,
  content,
  onFollowLink,
}: AccessiblePageProps): ReactElement {
  const pageRect = { x: 0, y: 0, width: page.width, height: page.height };

  function renderLink({ rects, target }: PageLink, index: number): ReactElement {
    const destination = target.type === 'page' ? `Page ${target.pageIndex + 1}` : target.uri;
    const text = rects.map((rect) => getTextInRect(content, rect)).join(' ');
    return (
      <AccessibleArea
        key={index}
        role="link"
        label={text.trim() || destination}
        accessibilityHint={destination}
        onActivate={() => onFollowLink(target)}
        style={getAreaStyle(uniteRects(rects), page)}
      />
    );
  }

  return (
    <PageAnchor controller={controller} target={{ pageIndex, rect: pageRect }}>
      <AccessibleArea
        role="heading"
        label={`Page ${pageIndex + 1}${content.text === '' ? ', no text' : ''}`}
        style={styles.heading}
      />
      {listParagraphs(content).map(({ text, rect }, index) => (
        <AccessibleArea key={index} label={text} style={getAreaStyle(rect, page)} />
      ))}
      {content.links.map(renderLink)}
      {pageIndex + 1 < controller.layout.frames.length && (
        <AccessibleArea
          role="button"
          label={`Go to page ${pageIndex + 2}`}
          onActivate={() => controller.scrollToPage(pageIndex + 1)}
          style={styles.nextPage}
        />
      )}
    </PageAnchor>
  );
}

const styles = StyleSheet.create({
  area: { position: 'absolute', pointerEvents: 'none' },
  heading: { left: 0, top: 0, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  nextPage: { right: 0, bottom: 0, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
