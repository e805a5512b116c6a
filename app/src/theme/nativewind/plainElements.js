// React Native for Web readies every View and Text for gestures and measuring, which few of them
// need. This gives the same markup as one plain element, `{ tag, attributes }`, or null if a prop
// needs the full component. The base classes are in tailwind.config.js.
import { StyleSheet } from 'react-native';

const TAGS = {
  article: 'article',
  button: 'button',
  complementary: 'aside',
  list: 'ul',
  listitem: 'li',
  main: 'main',
  navigation: 'nav',
  region: 'section',
};

const SAME_IN_HTML =
  /^(children|role|id|lang|tabIndex|aria-\w+|on(Blur|Focus|Key|Pointer|Touch|Wheel)\w*)$/;
const FOR_PHONES = new Set(['accessible', 'allowFontScaling', 'maxFontSizeMultiplier']);

function plainElement(baseClasses, props) {
  // Only libraries give styles without classes, and the base class would override theirs.
  if ('style' in props && !('className' in props)) return null;
  const attributes = { className: baseClasses };
  for (const name in props) {
    const value = props[name];
    if (name === 'className') attributes.className += ` ${value || ''}`;
    else if (SAME_IN_HTML.test(name)) attributes[name] = value;
    else if (name === 'style') [, attributes.style] = StyleSheet([value]);
    else if (name === 'testID') attributes['data-testid'] = value;
    else if (name === 'dataSet') for (const key in value) attributes[`data-${key}`] = value[key];
    else if (!FOR_PHONES.has(name)) return null;
  }
  const tag = props.role === 'heading' ? `h${props['aria-level'] ?? 1}` : TAGS[props.role];
  return { tag: tag ?? 'div', attributes };
}

export const plainView = props => plainElement('plain-view', props);

export function plainText({ numberOfLines, selectable, ...props }) {
  const lines = numberOfLines > 1 ? ' few-lines' : numberOfLines ? ' one-line' : '';
  const element = plainElement(`plain-text${lines}${selectable ? ' select-text' : ''}`, props);
  if (!element) return null;
  const { attributes } = element;
  attributes.dir = 'auto';
  if (numberOfLines > 1) attributes.style = { ...attributes.style, WebkitLineClamp: numberOfLines };
  return element;
}
