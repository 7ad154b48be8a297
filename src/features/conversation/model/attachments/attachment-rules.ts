const MEGABYTE = 1024 * 1024;

export const MAX_ATTACHMENT_COUNT = 10;
/** Base64 adds a third, which keeps a message within the 32 MB that Anthropic takes in a request. */
export const MAX_MESSAGE_BYTES = 20 * MEGABYTE;
export const MAX_TEXT_BYTES = 2 * MEGABYTE;
/** Applies to the original, before it is scaled down. */
export const MAX_PHOTO_BYTES = 50 * MEGABYTE;

export interface PreparedFile {
  name: string;
  mediaType: string;
  bytes: Uint8Array;
}

export type Rejection = { name: string } & (
  | { reason: 'tooLarge' | 'messageTooLarge'; limitBytes: number }
  | { reason: 'tooMany' | 'empty' | 'corrupt' | 'encoding' | 'unsupported' | 'unreadable' }
);

/** A picked file that has not been read yet. */
export interface AttachmentSource {
  name: string;
  prepare: () => Promise<PreparedFile | Rejection>;
}
