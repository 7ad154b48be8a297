import type { FilePart } from './steps';

const EXTENSIONS: Record<string, string> = {
  plain: 'txt',
  markdown: 'md',
  mpeg: 'mp3',
  octet: 'bin',
};

/** Not SVG, which can name other addresses to load. */
export const isPicture = (mediaType: string): boolean =>
  /^image\/(?:png|jpe?g|gif|webp|heic|avif)\b/i.test(mediaType);

/** The app that receives a shared file goes by its extension. */
export function fileNameOf({ name, mediaType }: FilePart, unnamed: string): string {
  if (name && /\.\w{1,8}$/.test(name)) return name;
  const subtype = /\/(?:x-)?([a-z\d]{1,8})/.exec(mediaType)?.[1] ?? 'octet';
  return `${name || unnamed}.${EXTENSIONS[subtype] ?? subtype}`;
}

/** Base64 as tools really send it may be wrapped in lines, URL-safe or unpadded. */
export function plainBase64(base64: string): string {
  const digits = base64.replace(/[\s=]/g, '').replaceAll('-', '+').replaceAll('_', '/');
  return digits.padEnd(Math.ceil(digits.length / 4) * 4, '=');
}
