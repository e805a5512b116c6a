// A browser makes room for its keyboard, and keeps the focused field in view, by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScroll, View as KeyboardAvoidingView } from 'react-native';
