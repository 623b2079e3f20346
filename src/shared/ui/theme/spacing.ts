/** Equals the `px-5` class, for components that accept only a style object. */
export const SCREEN_PADDING = 20;
export const CONTENT_GAP = 12;
