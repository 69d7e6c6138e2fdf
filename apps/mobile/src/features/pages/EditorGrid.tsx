import { useEffect, useRef, type ReactElement } from 'react';

import { movePages } from '../../library/pages/pagePlan';
import { Text } from '../../ui/Text';
import { PageGrid, type PageGridHandle } from './PageGrid';
import { MAX_SORTABLE_PAGE_COUNT, SortablePageGrid } from './SortablePageGrid';
import { type PageEditor } from './usePageEditor';

interface EditorGridProps {
  editor: PageEditor;
  initialIndex: number;
}

/** The pages of `editor`, in a grid that can be dragged if the document is short enough. */
export function EditorGrid({ editor, initialIndex }: EditorGridProps): ReactElement {
  const { plan, selection, scrollTarget, setPlan } = editor;
  const gridRef = useRef<PageGridHandle>(null);
  useEffect(() => {
    if (scrollTarget) gridRef.current?.scrollToIndex(scrollTarget.index);
  }, [scrollTarget]);

  const isSortable = plan.length <= MAX_SORTABLE_PAGE_COUNT;
  const header = (
    <Text variant="caption" color="textMuted">
      Tap to select. {isSortable ? 'Hold and drag to reorder.' : 'Use Move to reorder.'}
    </Text>
  );
  const gridProps = { pages: plan, selection, header, initialIndex };
  if (!isSortable) return <PageGrid ref={gridRef} {...gridProps} />;
  return (
    <SortablePageGrid
      ref={gridRef}
      {...gridProps}
      onMove={(key, targetIndex) => setPlan(movePages(plan, new Set([key]), targetIndex))}
    />
  );
}
