/** The link that opens the app's add-server form, filled in. */
export function pairingLink(url: string, token: string): string {
  return `consort://pair?${new URLSearchParams({ url, token }).toString()}`;
}
