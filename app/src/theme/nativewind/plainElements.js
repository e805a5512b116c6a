// Most Views and Texts have only classes and children, yet React Native for Web readies each one for
// touches, measuring and styles. These draw the same markup as one bare element instead. Their base
// classes are in tailwind.config.js.
import { useContext } from 'react';
import TextAncestorContext from 'react-native-web/dist/exports/Text/TextAncestorContext';

// A browser ignores the last two.
const PLAIN_PROPS = new Set(['className', 'children', 'allowFontScaling', 'maxFontSizeMultiplier']);

const isPlain = props => Object.keys(props).every(name => PLAIN_PROPS.has(name));

// What is nested in a Text must learn so from the full one.
const hasOnlyWords = ({ children }) => [children].flat().every(child => Object(child) !== child);

export const plainViewOr = FullView =>
  function View(props) {
    if (useContext(TextAncestorContext) || !isPlain(props)) return <FullView {...props} />;
    return <div className={`plain-view ${props.className || ''}`}>{props.children}</div>;
  };

export const plainTextOr = FullText =>
  function Text(props) {
    if (useContext(TextAncestorContext) || !isPlain(props) || !hasOnlyWords(props)) {
      return <FullText {...props} />;
    }
    return (
      <div dir="auto" className={`plain-text ${props.className || ''}`}>
        {props.children}
      </div>
    );
  };
