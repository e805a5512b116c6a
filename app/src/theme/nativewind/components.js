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

for (const component of [ActivityIndicator, Image, Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
cssInterop(ScrollView, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
