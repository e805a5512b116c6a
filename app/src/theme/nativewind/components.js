// On the web, only these take a `className`. NativeWind's own list would put every component of
// React Native into the first load. See metro-web.js.
import { cssInterop } from 'nativewind';
import {
  ActivityIndicator,
  Image,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  Text,
  TextInput,
  View,
} from 'react-native';

for (const component of [ActivityIndicator, Image, Pressable, Text, TextInput, View]) {
  cssInterop(component, { className: 'style' });
}
for (const component of [KeyboardAvoidingView, ScrollView]) {
  cssInterop(component, { className: 'style', contentContainerClassName: 'contentContainerStyle' });
}
