import { Platform, type ViewProps } from 'react-native';

/** A browser scrolls by keyboard only what can take focus, which plain text cannot. */
export const KEYBOARD_SCROLL_PROPS: Pick<ViewProps, 'tabIndex'> = Platform.OS === 'web' ? { tabIndex: 0 } : {};
