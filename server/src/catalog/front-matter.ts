import { Fault } from '@consort/engine/core';
import { parseDocument } from 'yaml';

/** Pasted YAML can bring a second `---`, which must not end the front matter before its keys. */
const OPENING = /^\s*---[ \t]*\n(---[ \t]*\n(?=[a-z][\w-]*:))?/;
const CLOSING = /^---[ \t]*$/m;

/** A description runs on until a line that starts with another key that these files use. */
const DESCRIPTION =
  /(?<=^|\n)description:(.*?)(?=\n(?:name|version|model|color|skills|[\w-]*(?:tools|servers)):|$)/is;

// With the failsafe schema every value is text, so that version 1.10 does not become 1.1.
const parse = (yaml: string) => parseDocument(yaml, { schema: 'failsafe' });

function parseFields(yaml: string): unknown {
  const asWritten = parse(yaml);
  const [error] = asWritten.errors;
  if (!error) return asWritten.toJS();
  // Editors accept a description of bare prose, colons and all, so many published files have one.
  const repaired = parse(
    yaml.replace(DESCRIPTION, (_, prose: string) => `description: ${JSON.stringify(prose.trim())}`),
  );
  if (repaired.errors.length === 0) return repaired.toJS();
  const [cause] = error.message.split(/:?\n/);
  throw new Fault('invalid', `Its front matter is not valid YAML: ${cause}.`);
}

export function splitFrontMatter(text: string): { fields: unknown; body: string } {
  const opening = OPENING.exec(text)?.[0];
  if (!opening) return { fields: {}, body: text.trim() };
  // The opening line is blanked and not cut, so that errors give the file's own line numbers.
  const rest = opening.replaceAll('---', '') + text.slice(opening.length);
  const closing = CLOSING.exec(rest);
  if (!closing) throw new Fault('invalid', 'Its front matter has no closing --- line.');
  return {
    fields: parseFields(rest.slice(0, closing.index)) ?? {},
    body: rest.slice(closing.index + closing[0].length).trim(),
  };
}
