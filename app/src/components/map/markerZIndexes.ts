/** On Android every marker consumes presses, so the center marker is below the pins. */
export const MARKER_Z_INDEXES = { center: 1, site: 2, facility: 3, report: 4, selection: 5 };
