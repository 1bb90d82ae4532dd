export const MARKER_Z_INDEXES = { site: 1, facility: 2, center: 3, report: 4, selection: 5 };
