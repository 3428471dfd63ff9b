// A browser makes room for its on-screen keyboard and scrolls to the focused field itself, so plain views suffice.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
