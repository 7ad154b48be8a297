/** A multiline TextInput grows with its text on a phone. This makes a browser's textarea do so. */
export function enableTextareaAutoGrow(): void {
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
