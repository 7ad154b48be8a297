/** Any other scheme could start an app or an action that a stranger's text chose. */
export const canOpen = (address: string): boolean => /^(?:https?:\/\/|mailto:)\S/i.test(address);

/**
 * The host that a web address would contact. An address with a user name, a backslash or an escape
 * there has none, since parsers disagree on where those lead.
 */
export function webHostOf(address: string): string | undefined {
  return /^https?:\/\/([\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:[/?#]|$)/i
    .exec(address)?.[1]
    ?.toLowerCase();
}
