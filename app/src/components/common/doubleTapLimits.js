// A tap this soon after another, and this near it, is a slip. The radius is well under the 44
// points between two neighbouring targets.
export const DOUBLE_TAP_MS = 400;
export const DOUBLE_TAP_RADIUS = 28;
