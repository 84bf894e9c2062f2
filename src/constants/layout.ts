export const SCREEN_GUTTER = 20;
export const CARD_GAP = 12;
export const MAX_CONTENT_WIDTH = 720;
/** The height that the floating tab bar covers, above the bottom safe area. */
export const TAB_BAR_CLEARANCE = 92;
