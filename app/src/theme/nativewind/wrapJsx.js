// Takes the place of NativeWind's JSX wrapper on the web (see metro-web.js). Only the components
// named here take a `className`. NativeWind's own list would put all of them into the first load.
import { ActivityIndicator, Image, ScrollView, Text, TextInput, View } from 'react-native';
import { cssInterop, interopComponents } from 'react-native-css-interop/dist/runtime/api';
import { plainText, plainView } from './plainElements';

for (const component of [ActivityIndicator, Image, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });

const plainVersions = new Map([
  [View, plainView],
  [Text, plainText],
]);

export default function wrapJsx(jsx) {
  return (type, props, ...rest) => {
    const plain = props && plainVersions.get(type)?.(props);
    if (plain) return jsx(plain.tag, plain.attributes, ...rest);
    return jsx(interopComponents.get(type) ?? type, props, ...rest);
  };
}
