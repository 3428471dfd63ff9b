import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/stores/theme';
import { Text } from '../common/Text';

const AVATAR_SIZE = 32;

interface UserColors {
  color: string;
  fillColor: string;
}

/** Derives a user's color from their id, so that it is the same on every device. Null is a deleted account. */
export function useUserColors(userId: string | null): UserColors {
  const theme = useTheme();
  const checksum = [...(userId ?? '')].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const colorIndex = userId === null ? -1 : checksum % theme.subjectColors.length;
  return {
    color: theme.subjectColors[colorIndex] ?? theme.textMuted,
    fillColor: theme.subjectFills[colorIndex] ?? theme.surface,
  };
}

/** A user's initial on their color. Decorative: the name beside it carries the label. */
export function Avatar({ userId, name }: { userId: string | null; name: string }): ReactElement {
  const { color, fillColor } = useUserColors(userId);
  const [initial = '?'] = userId === null ? [] : [...name.trim()];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: fillColor }]}>
      <Text weight="semibold" color={color} allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});
