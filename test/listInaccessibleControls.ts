import { screen } from '@testing-library/react-native';

function isAccessibilityElement(node) {
  return typeof node.type === 'string' && node.props.accessible === true;
}

function hasAccessibleAncestor({ parent }) {
  return parent !== null && (isAccessibilityElement(parent) || hasAccessibleAncestor(parent));
}

function isControl(node) {
  return node.type === 'TextInput' || (isAccessibilityElement(node) && 'onClick' in node.props);
}

function hasRole({ type, props }) {
  return type === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

function getName(control) {
  const label = control.props.accessibilityLabel ?? control.props['aria-label'];
  return label ?? control.findAllByType('Text')[0]?.props.children ?? 'unlabelled control';
}

/**
 * Returns the names of the rendered controls that have no role, or that have an `accessible` ancestor,
 * which hides them from VoiceOver. The browser preview ignores `accessible`, so axe cannot find those.
 */
export function listInaccessibleControls() {
  return screen.UNSAFE_root.findAll(isControl)
    .filter(control => !hasRole(control) || hasAccessibleAncestor(control))
    .map(getName);
}
