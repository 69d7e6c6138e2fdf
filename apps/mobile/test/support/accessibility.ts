import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import type { ReactTestRendererJSON as HostElement } from 'react-test-renderer';

const MIN_TARGET_SIZE = 48;
const CONTROL_ROLES = [
  'adjustable',
  'button',
  'checkbox',
  'combobox',
  'link',
  'menuitem',
  'radio',
  'slider',
  'switch',
  'tab',
];
const AXES = {
  width: { minimum: 'minWidth', direction: 'row', edges: ['left', 'right'] },
  height: { minimum: 'minHeight', direction: 'column', edges: ['top', 'bottom'] },
};

type Axis = keyof typeof AXES;
type Frame = Record<Axis, number> & { style: Record<string, unknown> };

const getStyle = ({ props }: HostElement) => StyleSheet.flatten(props.style) ?? {};
const getRole = ({ props }: HostElement) => props.role ?? props.accessibilityRole;

function isHidden(element: HostElement) {
  const { props } = element;
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    getStyle(element).display === 'none'
  );
}

function getChildElements({ children }: Pick<HostElement, 'children'>): HostElement[] {
  return (children ?? []).filter((child) => typeof child !== 'string');
}

/** A Pressable passes `onClick` to its host view. */
function isControl(element: HostElement) {
  const { type, props } = element;
  if (props.accessible === false) return false;
  return (
    type === 'TextInput' ||
    props.onClick ||
    props.onPress ||
    CONTROL_ROLES.includes(getRole(element))
  );
}

function getLabel(node: HostElement | string): string {
  if (typeof node === 'string') return node.trim();
  if (isHidden(node)) return '';
  const { props, children } = node;
  return props['aria-label'] ?? props.accessibilityLabel ?? (children ?? []).map(getLabel).join('');
}

function fillsParent(style, parentStyle, axis: Axis) {
  const { direction, edges } = AXES[axis];
  if (style.position === 'absolute') return edges.every((edge) => style[edge] !== undefined);
  if ((parentStyle.flexDirection ?? 'column') === direction)
    return (style.flexGrow ?? style.flex) > 0;
  return (style.alignSelf ?? parentStyle.alignItems ?? 'stretch') === 'stretch';
}

/** Derives the size from styles, since the test renderer has no layout engine. Text counts as 0. */
function estimateSize(element: HostElement, parent: Frame, axis: Axis): number {
  const style = getStyle(element);
  const toPoints = (length = 0) =>
    typeof length === 'string' ? (parent[axis] * (parseFloat(length) || 0)) / 100 : length;
  const minimum = toPoints(style[AXES[axis].minimum]);
  if (style[axis] !== undefined) return Math.max(minimum, toPoints(style[axis]));
  return Math.max(minimum, fillsParent(style, parent.style, axis) ? parent[axis] : 0);
}

/** An element without a fixed size is at least as large as each of its descendants. */
function getContentSize(element: HostElement, axis: Axis): number {
  const size = getStyle(element)[axis];
  if (typeof size === 'number') return size;
  return Math.max(0, ...getChildElements(element).map((child) => getContentSize(child, axis)));
}

function getHitSlop({ props: { hitSlop = 0 } }: HostElement, axis: Axis) {
  if (typeof hitSlop === 'number') return 2 * hitSlop;
  return AXES[axis].edges.reduce((sum, edge) => sum + (hitSlop?.[edge] ?? 0), 0);
}

function checkControl(element: HostElement, frame: Frame) {
  const label = getLabel(element);
  const problems: string[] = [];
  if (label === '') problems.push('no label');
  if (element.type !== 'TextInput' && !getRole(element)) problems.push('no role');
  // An element that ignores touches describes page content to screen readers.
  const isTouchTarget = frame.style.pointerEvents !== 'none';
  for (const axis of ['width', 'height'] as const) {
    const size = Math.max(frame[axis], getContentSize(element, axis)) + getHitSlop(element, axis);
    if (isTouchTarget && Math.round(size) < MIN_TARGET_SIZE) {
      problems.push(`${axis} ${size} is below ${MIN_TARGET_SIZE}`);
    }
  }
  return problems.map((problem) => `${getRole(element) ?? element.type} "${label}": ${problem}`);
}

function checkSubtree(element: HostElement, parent: Frame): string[] {
  if (isHidden(element)) return [];
  const frame = {
    style: getStyle(element),
    width: estimateSize(element, parent, 'width'),
    height: estimateSize(element, parent, 'height'),
  };
  return [
    ...(isControl(element) ? checkControl(element, frame) : []),
    ...getChildElements(element).flatMap((child) => checkSubtree(child, frame)),
  ];
}

/** Describes each rendered control that lacks a label, a role or a 48-point touch target. */
export function findAccessibilityViolations() {
  const window = { ...Dimensions.get('window'), style: {} };
  const rootElements = getChildElements({ children: [screen.toJSON() ?? []].flat() });
  return rootElements.flatMap((element) => checkSubtree(element, window));
}

export function assertControlsAccessible() {
  const violations = findAccessibilityViolations();
  if (violations.length > 0) throw new Error(`Inaccessible controls:\n${violations.join('\n')}`);
}
