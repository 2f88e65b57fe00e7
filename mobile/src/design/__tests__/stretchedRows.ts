import { sumBy } from '@halflight/core/collections';
import { screen } from '@testing-library/react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

interface HostView {
  props: { style?: StyleProp<ViewStyle> };
  children: (HostView | string)[] | null;
}

/**
 * Counts the rendered rows that are inside a row, have no size of their own, and have a child that
 * grows. CSS sizes such a row to its content. Yoga, with React Native's StretchFlexBasis erratum,
 * gives it the full width of its parent, so the browser preview does not show the fault.
 */
export function countStretchedRows(): number {
  return sumBy([screen.toJSON() ?? []].flat(), countInSubtree);
}

function countInSubtree(view: HostView): number {
  const children = listChildren(view);
  const rowCount = isRow(view) ? children.filter(isStretchedRow).length : 0;
  return rowCount + sumBy(children, countInSubtree);
}

function isStretchedRow(view: HostView): boolean {
  const { flex, flexBasis, width } = getStyle(view);
  const hasSize = (flex ?? flexBasis ?? width) !== undefined;
  const hasGrowingChild = listChildren(view)
    .map(getStyle)
    .some((style) => style.flexGrow ?? style.flex);
  return isRow(view) && !hasSize && hasGrowingChild;
}

function isRow(view: HostView): boolean {
  return getStyle(view).flexDirection === 'row';
}

function getStyle({ props }: HostView): ViewStyle {
  return StyleSheet.flatten([props.style]);
}

function listChildren({ children }: HostView): HostView[] {
  return (children ?? []).filter((child) => typeof child !== 'string');
}
