import { normalizeTokens, Prism, type PrismGrammar } from 'prism-react-renderer';

type Tone = 'subtle' | 'link' | 'success' | 'warning' | 'danger';

/** Grammars can take quadratic time, so longer code, and minified code, stays plain. */
const LONGEST_COLOURED = 30_000;
const LONGEST_COLOURED_LINE = 1000;

const TOKENS_BY_TONE: [Tone, string[]][] = [
  ['subtle', ['comment', 'prolog', 'doctype']],
  ['link', ['keyword', 'tag', 'selector', 'atrule', 'property', 'title']],
  ['success', ['string', 'char', 'attr-value', 'regex', 'inserted']],
  ['warning', ['number', 'boolean', 'constant', 'variable', 'attr-name', 'class-name']],
  ['danger', ['function', 'deleted']],
];
const TONES = new Map(TOKENS_BY_TONE.flatMap(([tone, types]) => types.map((type) => [type, tone])));

const SHELL: PrismGrammar = {
  comment: { pattern: /(^|\s)#.*/, lookbehind: true, greedy: true },
  string: { pattern: /"(?:\\.|[^"\\])*"|'[^']*'/, greedy: true },
  variable: /\$(?:\w+|\{[^}\n]*\})/,
  keyword: {
    pattern:
      /(^|[\s;])(?:if|then|elif|else|fi|for|while|in|do|done|case|esac|function|export|sudo)(?=$|[\s;])/,
    lookbehind: true,
  },
};

/** Languages that models often write and Prism's bundled set lacks. */
const NEAREST_GRAMMARS: [PrismGrammar | undefined, string[]][] = [
  [SHELL, ['bash', 'sh', 'shell', 'zsh', 'console', 'dockerfile', 'toml', 'ini', 'env']],
  [{ inserted: /^\+.*/m, deleted: /^-.*/m, comment: /^@@.*/m }, ['diff', 'patch']],
  [Prism.languages.cpp, ['c++', 'java', 'csharp', 'cs', 'c#', 'dart', 'php', 'scala']],
  [Prism.languages.python, ['ruby', 'rb']],
  [Prism.languages.json, ['jsonc', 'json5', 'jsonl']],
];

export interface CodePiece {
  text: string;
  tone?: Tone;
}

/** Each line as coloured pieces, or nothing where the code stays plain. */
export function highlight(code: string, language: string): CodePiece[][] | undefined {
  const grammar =
    NEAREST_GRAMMARS.find(([, names]) => names.includes(language))?.[0] ??
    Prism.languages[language];
  if (typeof grammar !== 'object' || code.length > LONGEST_COLOURED) return undefined;
  if (code.split('\n').some((line) => line.length > LONGEST_COLOURED_LINE)) return undefined;
  return normalizeTokens(Prism.tokenize(code, grammar)).map((line) =>
    line
      .filter(({ empty }) => !empty)
      .map(({ content, types }) => ({
        text: content,
        tone: types.map((type) => TONES.get(type)).findLast(Boolean),
      })),
  );
}

/** Lines as the fewest pieces that keep their colours. */
export function joinLines(lines: CodePiece[][]): CodePiece[] {
  const joined: CodePiece[] = [];
  for (const piece of lines.flatMap((line, index) =>
    index > 0 ? [{ text: '\n' }, ...line] : line,
  )) {
    const last = joined.at(-1);
    if (last && (last.tone === piece.tone || !piece.text.trim())) last.text += piece.text;
    else joined.push({ ...piece });
  }
  return joined;
}
