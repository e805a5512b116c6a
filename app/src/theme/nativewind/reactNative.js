// What NativeWind uses of React Native on the web, where it asks for the whole. See metro-web.js.
export { Appearance, AppState, StyleSheet } from 'react-native';
