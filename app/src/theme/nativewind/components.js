// On the web, only these take a `className`. NativeWind's own list would put every component of
// React Native into the first load. See metro-web.js.
import { cssInterop } from 'nativewind';
import {
  ActivityIndicator,
  Image,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';
import { interopComponents } from 'react-native-css-interop/dist/runtime/api';
import { plainTextOr, plainViewOr } from './plainElements';

for (const component of [ActivityIndicator, Image, Pressable, TextInput]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
interopComponents.set(View, plainViewOr(cssInterop(View, { className: 'style' })));
interopComponents.set(Text, plainTextOr(cssInterop(Text, { className: 'style' })));
