export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const SCREEN_MARGIN = SPACING.xl;

/** The minimum width and height of anything that can be pressed. */
export const MIN_TARGET_SIZE = 44;
