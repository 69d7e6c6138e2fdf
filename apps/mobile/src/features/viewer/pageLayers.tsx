import { Fragment } from 'react';

import type { PagePoint } from './pageLayout';
import type { PageViewProps } from './PageView';

type RendererName = 'renderPageOverlay' | 'renderMultiplyOverlay' | 'renderPageViews';

/** What one feature adds to a PageView. */
export interface PageLayer extends Pick<PageViewProps, RendererName> {
  /** Returns true if the layers below must not receive the tap. */
  onTap?: (pagePoint: PagePoint) => boolean;
}

/** PageView mounts a canvas only for a function that is defined. */
function combineRenderers(
  layers: readonly PageLayer[],
  name: RendererName,
): PageLayer[RendererName] {
  if (layers.every((layer) => layer[name] === undefined)) return undefined;
  return (pageIndex) =>
    layers.map((layer, index) => <Fragment key={index}>{layer[name]?.(pageIndex)}</Fragment>);
}

/** Returns the PageView props for `layers`, which are listed from bottom to top. */
export function combineLayers(layers: readonly PageLayer[]): PageLayer {
  return {
    renderPageOverlay: combineRenderers(layers, 'renderPageOverlay'),
    renderMultiplyOverlay: combineRenderers(layers, 'renderMultiplyOverlay'),
    renderPageViews: combineRenderers(layers, 'renderPageViews'),
    onTap: (pagePoint) => [...layers].reverse().some((layer) => layer.onTap?.(pagePoint)),
  };
}
