import type { ReactElement } from 'react';
import { Linking, StyleSheet, Text } from 'react-native';
import type { InlineLinkProps } from './types';

/** Inherits the font and color of the text around it. */
export function InlineLink({ text, url, onError }: InlineLinkProps): ReactElement {
  return (
    <Text role="link" onPress={() => void Linking.openURL(url).catch(onError)} style={styles.link}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
