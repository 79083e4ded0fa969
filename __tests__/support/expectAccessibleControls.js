import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';

const INPUT_TYPES = ['TextInput', 'RCTSwitch'];
const ICON_GLYPHS = /\p{Private_Use}/gu;
const REPORTED_ANCESTOR_COUNT = 8;

function isControl({type, props}) {
  if (typeof type !== 'string' || props.accessible === false) {
    return false;
  }
  const isPressable = props.onClick && props.onStartShouldSetResponder;
  const isPressableText = type === 'Text' && props.onPress;
  return Boolean(INPUT_TYPES.includes(type) || isPressable || isPressableText);
}

function getText(node) {
  return typeof node === 'string' ? node : node.children.map(getText).join('');
}

function getName(control) {
  const {accessibilityLabel, 'aria-label': ariaLabel} = control.props;
  const name = ariaLabel ?? accessibilityLabel ?? getText(control);
  return name.replace(ICON_GLYPHS, '').trim();
}

function hasRole({type, props}) {
  const role = props.role ?? props.accessibilityRole ?? 'none';
  return INPUT_TYPES.includes(type) || role !== 'none';
}

function getComponentNames(node) {
  if (!node) {
    return [];
  }
  const name = node.type.displayName ?? node.type.name;
  const ownNames = name && name !== 'View' ? [name] : [];
  return [...ownNames, ...getComponentNames(node.parent)];
}

/** Asserts that every pressable and input that a screen reader can reach has a role and a name. */
export function expectAccessibleControls(root = screen.UNSAFE_root) {
  const inaccessibleControls = root
    .findAll(isControl)
    .filter(control => !hasRole(control) || !getName(control))
    .filter(control => !isHiddenFromAccessibility(control))
    .map(control => ({
      name: getName(control),
      hasRole: hasRole(control),
      renderedBy: getComponentNames(control)
        .slice(0, REPORTED_ANCESTOR_COUNT)
        .join(' < '),
    }));

  expect(inaccessibleControls).toEqual([]);
}
