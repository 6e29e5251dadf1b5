// Apart from accounts.ts, so that shared components can read them without bundling Yup.
export const MAX_SEARCH_RESULTS = 20;
export const MAX_SEARCH_LENGTH = 80;
/** The width and height of a stored profile photo. */
export const PHOTO_SIZE_PIXELS = 384;
