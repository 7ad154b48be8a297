import type MarkdownIt from 'markdown-it';
import type { StateBlock, StateInline } from 'markdown-it';

const LONGEST_INLINE_FORMULA = 1000;
const MOST_FORMULA_LINES = 100;

const TEX_SIGN = /[\\^{=]/;
const WORD_CHARACTER = /[\w$]/;
/** What stands between two prices: a word, a joining sign, or the next one's currency letters. */
const AFTER_A_PRICE = /[\s/][a-z]{2}|[^ -~]|[-+*/~(,;:_]$|[\s/(][A-Z]{1,3}$/;

interface Delimiter {
  open: string;
  close: string;
  holdsMath: (tex: string, before: string, after: string) => boolean;
}

const DISPLAY: Delimiter[] = [
  {
    open: '$$',
    close: '$$',
    holdsMath: (tex, before, after) =>
      !`${before}${tex}${after}`.replaceAll('\\$', '').includes('$') &&
      (TEX_SIGN.test(tex) || !/^[),]|\s\p{L}{2}/u.test(tex)),
  },
  // Markdown escapes brackets the same way, as in \[1\].
  { open: '\\[', close: '\\]', holdsMath: (tex) => TEX_SIGN.test(tex) || /^\s|[+<>]/.test(tex) },
];

const DELIMITERS: Delimiter[] = [
  ...DISPLAY,
  { open: '\\(', close: '\\)', holdsMath: () => true },
  {
    open: '$',
    close: '$',
    holdsMath: (tex, before, after) =>
      !WORD_CHARACTER.test(before + after) &&
      !/^[\s),]|\s$|`/.test(tex) &&
      !(/^\d/.test(tex) && !TEX_SIGN.test(tex) && AFTER_A_PRICE.test(tex)),
  },
];

function inlineMath(state: StateInline, silent: boolean): boolean {
  const { src, pos, posMax } = state;
  if (src[pos] !== '$' && src[pos] !== '\\') return false;
  const delimiter = DELIMITERS.find(({ open }) => src.startsWith(open, pos));
  if (!delimiter) return false;

  const { open, close, holdsMath } = delimiter;
  const start = pos + open.length;
  const ahead = src.slice(start, Math.min(posMax, start + LONGEST_INLINE_FORMULA));
  let length = ahead.indexOf(close);
  while (ahead[length - 1] === '\\') length = ahead.indexOf(close, length + 1);
  if (length <= 0) return false;

  const tex = ahead.slice(0, length);
  const end = start + length + close.length;
  if (!tex.trim() || !holdsMath(tex, src.charAt(pos - 1), src.charAt(end))) return false;
  if (!silent) state.push('math', '', 0).content = tex.trim();
  state.pos = end;
  return true;
}

/** A formula on lines of its own. One that is still being written runs to the end of the text. */
function blockMath(state: StateBlock, first: number, end: number, silent: boolean): boolean {
  const startOf = (line: number) => (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  const delimiter = DISPLAY.find(({ open }) => state.src.startsWith(open, startOf(first)));
  if (!delimiter) return false;

  const { open, close, holdsMath } = delimiter;
  const lines: string[] = [];
  for (
    let line = first;
    line < end && lines.length < MOST_FORMULA_LINES && !state.isEmpty(line);
    line++
  ) {
    const text = state.src.slice(
      startOf(line) + (line === first ? open.length : 0),
      state.eMarks[line],
    );
    lines.push(text.trimEnd());
    if (text.includes(close)) break;
  }

  const body = lines.join('\n');
  const closeAt = body.indexOf(close);
  const tex = closeAt < 0 ? body : body.slice(0, closeAt);
  const opensAlone = lines[0] === '';
  const fits =
    closeAt < 0
      ? opensAlone && first + lines.length === end
      : closeAt + close.length === body.length;
  if (!fits || !tex.trim() || !(opensAlone || holdsMath(tex, '', ''))) return false;
  if (silent) return true;

  state.line = first + lines.length;
  Object.assign(state.push(closeAt < 0 ? 'open_math' : 'math', '', 0), {
    content: tex.trim(),
    map: [first, state.line],
  });
  return true;
}

/** Reads `$…$`, `$$…$$`, `\(…\)` and `\[…\]` as formulas, and leaves prices alone. */
export function mathRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('escape', 'math', inlineMath);
  parser.block.ruler.after('fence', 'math', blockMath, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  });
}
