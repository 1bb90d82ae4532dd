/** The search pill and the row of chips, below the status bar. */
export const MAP_HEADER_HEIGHT = 104;
/** A detail sheet covers at most this much of the window, so the selected pin stays visible. */
export const DETAIL_SHEET_HEIGHT_RATIO = 0.64;
/** Without the bottom safe-area inset. */
export const TAB_BAR_HEIGHT = 57;
