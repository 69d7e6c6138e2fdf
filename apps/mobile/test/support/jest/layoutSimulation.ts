import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const CONTENT_HEIGHT = 100;

/** Approximates a view's frame from its own style, since the test renderer has no layout engine. */
function estimateLayout(props, defaultHeight: number) {
  const style = StyleSheet.flatten(props.style) ?? {};
  const window = Dimensions.get('window');
  const width = typeof style.width === 'number' ? style.width : window.width;
  const fillsParent = style.flex > 0 || (style.top === 0 && style.bottom === 0);
  let height = fillsParent ? window.height : defaultHeight;
  if (typeof style.aspectRatio === 'number') height = width / style.aspectRatio;
  if (typeof style.height === 'number') height = style.height;
  return { x: 0, y: 0, width, height };
}

function addLayoutMethods(component, defaultHeight: number) {
  function emitLayout() {
    if (!this.props.onLayout) return;
    const layout = estimateLayout(this.props, defaultHeight);
    if (layout.width === this.lastLayout?.width && layout.height === this.lastLayout.height) return;
    this.lastLayout = layout;
    this.props.onLayout({ nativeEvent: { layout }, persist() {} });
  }

  Object.assign(component.prototype, {
    componentDidMount: emitLayout,
    componentDidUpdate: emitLayout,
    measureLayout(_ancestor, onSuccess) {
      const { x, y, width, height } = estimateLayout(this.props, defaultHeight);
      onSuccess(x, y, width, height);
    },
  });
}

/** Sets a phone-sized window, and gives the preset's mock views `onLayout` and `measureLayout`. */
export function installLayoutSimulation() {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  addLayoutMethods(View, CONTENT_HEIGHT);
  addLayoutMethods(ScrollView, WINDOW.height);
}
