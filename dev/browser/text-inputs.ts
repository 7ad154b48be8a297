/** Styles a browser's inputs as a phone's: no outline or intrinsic width, and a growing height. */
export function applyNativeInputStyles(): void {
  const style = document.createElement('style');
  style.textContent = `
    input, textarea { min-width: 0; outline: none; }
    textarea { field-sizing: content; }
  `;
  document.head.append(style);
}
