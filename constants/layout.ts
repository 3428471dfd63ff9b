export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 5, sheet: 10 } as const;
export const DURATION_MS = { fast: 125, regular: 200 } as const;

export const BORDER_WIDTH = 1;
export const ROW_GAP = 6;
export const ROW_HEIGHT = 56;
export const CONTROL_HEIGHT = 48;
export const TOUCH_TARGET_SIZE = 44;

export const REGULAR_PHONE_MIN_WIDTH = 360;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const SIDEBAR_WIDTH = 230;
export const FORM_MAX_WIDTH = 560;
/** From this system font scale, side-by-side labels stack. */
export const LARGE_FONT_SCALE = 1.3;
