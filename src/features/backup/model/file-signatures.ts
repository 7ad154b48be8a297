const decodeAscii = (bytes: Uint8Array, length: number) =>
  String.fromCharCode(...bytes.subarray(0, length));

export const hasZipSignature = (firstBytes: Uint8Array) => decodeAscii(firstBytes, 2) === 'PK';

/** True for JSON in UTF-16 or UTF-32, which pad the opening bracket with NUL bytes. */
export function isWideEncodedJson(firstBytes: Uint8Array): boolean {
  const prefix = decodeAscii(firstBytes, 8);
  return prefix.includes('\0') && /[[{]/.test(prefix);
}
