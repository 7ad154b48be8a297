/** Applies to a picked file, and to the uncompressed size of a conversation file in a zip. */
export const MAX_EXPORT_BYTES = 8 * 1024 ** 3;
