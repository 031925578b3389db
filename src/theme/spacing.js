export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 40 };

export const GUTTER = space.xl;
export const TOUCH_TARGET = 44;
export const HEADER_HEIGHT = 68;
export const TAB_BAR_HEIGHT = 62;

export const maxWidths = { form: 480, content: 720, wide: 1040 };
/** From this window width on, a side rail replaces the tab bar. */
export const WIDE_WINDOW = 900;
