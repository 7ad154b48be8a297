/** `${X}`, `${X:-default}`, `${env:X}`, `${input:x}` and GitHub's `${{ secrets.X }}`. */
const VARIABLE = /\$\{(?:env:|input:)?([\w./-]+)(?::-([^}]*))?\}|\$\{\{\s*\w+\.(\w+)\s*\}\}/g;

/** The name under which an env file holds a variable such as `github-token`. */
export function settingNameOf(variable: string): string {
  return /^\w+$/.test(variable) ? variable : variable.replace(/\W/g, '_').toUpperCase();
}

/** Fills in variables in one pass, so that a value is never read for variables of its own. */
export function fillVariables(
  template: string,
  valueOf: (name: string, fallback: string | undefined) => string,
): string {
  return template.replace(VARIABLE, (_, name?: string, fallback?: string, gitHubName?: string) =>
    valueOf(name ?? gitHubName ?? '', fallback),
  );
}
