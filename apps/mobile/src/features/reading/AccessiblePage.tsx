import type { LinkTarget, PageGeometry, PageLink } from '@paperdesk/contracts';
import { uniteRects } from '@paperdesk/geometry';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { PageAnchor } from '../viewer/PageAnchor';
import type { PageViewController } from '../viewer/usePageView';
import { AccessibleArea, getAreaStyle } from './AccessibleArea';
import { getTextInRect, listParagraphs } from './pageElements';
import type { PageContent } from './usePageLoader';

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
  heading: { left: 0, top: 0, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
  nextPage: { right: 0, bottom: 0, width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
