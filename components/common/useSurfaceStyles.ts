import { BORDER_WIDTH, RADIUS } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

/** The fills and borders that rows, cards and controls share. */
export const useSurfaceStyles = createThemedStyles((theme) => ({
  /** The signature surface: translucent, with a border on the left and right only. */
  surface: {
    backgroundColor: theme.surface,
    borderColor: theme.primary,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: theme.primary, borderRadius: RADIUS.control },
  outline: { borderColor: theme.primary, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.control },
  danger: { borderColor: theme.danger, borderWidth: BORDER_WIDTH, borderRadius: RADIUS.control },
  dashed: {
    borderColor: theme.divider,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.control,
    borderStyle: 'dashed',
  },
  plain: { borderRadius: RADIUS.control },
}));
