/** `${X}`, `${X:-default}`, `${env:X}`, `${input:x}` and GitHub's `${{ secrets.X }}`. */
const VARIABLE = /\$\{(?:env:|input:)?([\w./-]+)(?::-([^}]*))?\}|\$\{\{\s*\w+\.(\w+)\s*\}\}/g;

/**
 * `$X`, `Bearer $X` and GitHub's `COPILOT_MCP_X`. Only a whole value matches, so a password that
 * contains `$` stays literal.
 */
const BARE_VARIABLE = /^([A-Za-z]+ |)(?:\$|(?=COPILOT_MCP_))([A-Z_][A-Z\d_]*)$/;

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

/** Rewrites a `BARE_VARIABLE` value of `env` or `headers` to the `${X}` form. */
export function braceBareVariable(value: string): string {
  return value.replace(BARE_VARIABLE, (_, scheme: string, name: string) => `${scheme}\${${name}}`);
}
