import { screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

const ICON_FONT = 'material';

// What a browser forgives and a phone does not.
function faultsOf({ type, props, children }, style) {
  const words = (children ?? []).filter(child => typeof child === 'string').join('');
  const isText = type === 'TextInput' || (type === 'Text' && style.fontFamily !== ICON_FONT);
  const name = `${type} "${words || (props['aria-label'] ?? '')}"`;
  return [
    words && type !== 'Text' && `${name} is text outside a Text`,
    props.className && `${name} was given classes that it does not understand`,
    isText && !style.fontFamily?.startsWith('Inter') && `${name} lacks the app's font`,
    isText && !style.color && `${name} has no colour`,
    ...Object.entries(style).map(
      ([key, value]) =>
        /color$/i.test(key) && value && processColor(value) == null && `${name}: ${key} ${value}`,
    ),
  ].filter(Boolean);
}

// Only a Text inside a Text inherits a style.
function faultsUnder(node, inherited) {
  if (typeof node === 'string') return [];
  const style = { ...inherited, ...StyleSheet.flatten(node.props.style) };
  const passedOn = node.type === 'Text' ? style : {};
  const below = (node.children ?? []).flatMap(child => faultsUnder(child, passedOn));
  return [...faultsOf(node, style), ...below];
}

export const phoneFaults = () => [screen.toJSON()].flat().flatMap(node => faultsUnder(node, {}));
