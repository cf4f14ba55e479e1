// The rendered tree as VoiceOver and TalkBack walk it.
import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

const NATIVE_ROLES = { TextInput: 'textbox', RNCPicker: 'picker', RNCAndroidDialogPicker: 'picker' };

const isHidden = ({ props }) =>
  props['aria-hidden'] ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  StyleSheet.flatten(props.style)?.display === 'none';

export const visibleChildren = (node) =>
  node.children.filter((child) => typeof child !== 'string' && !isHidden(child));

export const isControl = ({ type, props }) =>
  type in NATIVE_ROLES || Boolean(props.onClick || props.onPress || props.accessibilityActions);

export const isElement = (node) => node.props.accessible || node.type === 'Text' || isControl(node);

const textOf = (node) =>
  typeof node === 'string' ? node : isHidden(node) ? '' : node.children.map(textOf).join('');

function describe(node) {
  const { props, type } = node;
  const name = props.accessibilityLabel ?? props['aria-label'] ?? textOf(node);
  const value = props['aria-valuetext'] ?? props.accessibilityValue?.text;
  const role = props.accessibilityRole ?? props.role ?? NATIVE_ROLES[type];
  return { node, name, role, spoken: value ? `${name}: ${value}` : name };
}

const elementsIn = (node) =>
  visibleChildren(node).flatMap((child) => (isElement(child) ? [describe(child)] : elementsIn(child)));

const dialogsIn = (node) =>
  visibleChildren(node).flatMap((child) => (child.type === 'Modal' ? [child] : dialogsIn(child)));

/** Each element in swipe order. An open dialog hides the rest. */
export const elements = () => elementsIn(dialogsIn(screen.container).at(-1) ?? screen.container);

export const lines = (pattern = /(?:)/): string[] =>
  elements()
    .map(({ spoken }) => spoken)
    .filter((line) => pattern.test(line));

/** All that a swipe through the screen reads. */
export const page = () => lines().join('\n');
export const heading = () => elements()[0].name;

export function control(wanted) {
  const found = elements().find(
    ({ node, name }) => isControl(node) && (typeof wanted === 'string' ? name === wanted : wanted.test(name)),
  );
  if (!found) throw new Error(`No control is named ${wanted}. The screen reads:\n${page()}`);
  return found.node;
}
