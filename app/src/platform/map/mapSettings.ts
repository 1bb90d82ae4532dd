/** Below this zoom a phone can show more than the whole world, and a region has no valid width. */
export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
export const CIRCLE_STROKE_WIDTH_PT = 1;
