/** The demo is about a day out, in the city that the user names or else in Lisbon. */
export function cityIn(text: string): string {
  return /\b(?:in|to|for) (\p{Lu}[\p{L}-]+(?: \p{Lu}[\p{L}-]+)*)/u.exec(text)?.[1] ?? 'Lisbon';
}
