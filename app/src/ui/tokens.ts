export const SPACE_STEP = 4;
