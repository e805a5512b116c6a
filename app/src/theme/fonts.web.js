import iconFont from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialIcons.ttf';
import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';
import { textFonts } from './textFonts';

function load(family, url, display) {
  const face = new FontFace(family, `url("${url}")`, { display });
  document.fonts.add(face);
  face.load().catch(() => {});
}

// They are fetched while the script starts up, when the connection has nothing else to carry.
for (const [family, url] of Object.entries(textFonts)) load(family, url, 'swap');
load('material', iconFont, 'block');

// A browser redraws text when a font arrives.
export const useCanDrawText = () => true;

export const Glyph = ({ name, size, color }) => (
  <div
    aria-hidden
    className="plain-view select-none"
    style={{ width: size, height: size, font: `${size}px/1 material`, color }}>
    {glyphs[name] ? String.fromCodePoint(glyphs[name]) : '?'}
  </div>
);
