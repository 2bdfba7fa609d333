/** Longer URLs are left unchanged. Counted in UTF-16 code units. */
export const MAX_URL_LENGTH = 100_000;

/** A URL with more nested redirect wrappers is left unchanged. */
export const MAX_REDIRECT_DEPTH = 10;

/** Longer removal names are truncated to fit a toast. */
export const MAX_NAME_LENGTH = 32;
