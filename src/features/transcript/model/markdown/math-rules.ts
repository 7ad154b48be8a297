import type MarkdownIt from 'markdown-it';
import type { StateBlock, StateInline } from 'markdown-it';

const MAX_INLINE_FORMULA_LENGTH = 1000;
const MAX_FORMULA_LINE_COUNT = 100;

const TEX_SYMBOL = /[\\^{=]/;
/** The text between two prices: a word, a joining sign, or the second price's currency letters. */
const PRICE_SEPARATOR = /[\s/][a-z]{2}|[^ -~]|[-+*/~(,;:_]$|[\s/(][A-Z]{1,3}$/;
/** A command, an exponent, or a variable that is alone or precedes an operator. */
const UNAMBIGUOUS_TEX = /[\\^]|^[a-z](?:$| ?[=<>+(_])/i;

/** The text between a pair of delimiters, and the characters on either side of the pair. */
interface Candidate {
  tex: string;
  before: string;
  after: string;
}

function isSingleDollarFormula({ tex, before, after }: Candidate): boolean {
  // "$n$th" is the one suffix that can touch a formula.
  if (/[\w$]/.test(before) || /^(?!th)[\w$]/.test(after) || tex.includes('`')) return false;
  if (tex.startsWith(' ') && tex.endsWith(' ')) return UNAMBIGUOUS_TEX.test(tex.trim());
  if (/^[\s),]|\s$/.test(tex)) return false;
  return !/^\d/.test(tex) || TEX_SYMBOL.test(tex) || !PRICE_SEPARATOR.test(tex);
}

/** Price ratings also use repeated dollar signs, as in "$$ or $$$". */
function isDoubleDollarFormula({ tex, before, after }: Candidate): boolean {
  if (before === '$' || after.startsWith('$') || tex.replaceAll('\\$', '').includes('$'))
    return false;
  return TEX_SYMBOL.test(tex) || !/^[),]|\s\p{L}{2}/u.test(tex);
}

/** Markdown escapes brackets with the same delimiters, as in "\[1\]". */
const isBracketFormula = ({ tex }: Candidate) => TEX_SYMBOL.test(tex) || /^\s|[+<>]/.test(tex);

const DISPLAY_DELIMITERS = [
  { open: '$$', close: '$$', isFormula: isDoubleDollarFormula },
  { open: '\\[', close: '\\]', isFormula: isBracketFormula },
];

const DELIMITERS = [
  ...DISPLAY_DELIMITERS,
  { open: '\\(', close: '\\)', isFormula: () => true },
  { open: '$', close: '$', isFormula: isSingleDollarFormula },
];

function parseInlineMath(state: StateInline, silent: boolean): boolean {
  const { src, pos, posMax } = state;
  if (src[pos] !== '$' && src[pos] !== '\\') return false;
  const delimiter = DELIMITERS.find(({ open }) => src.startsWith(open, pos));
  if (!delimiter) return false;

  const { open, close, isFormula } = delimiter;
  const startOffset = pos + open.length;
  const lookahead = src.slice(
    startOffset,
    Math.min(posMax, startOffset + MAX_INLINE_FORMULA_LENGTH),
  );
  let length = lookahead.indexOf(close);
  while (lookahead[length - 1] === '\\') length = lookahead.indexOf(close, length + 1);
  if (length <= 0) return false;

  const tex = lookahead.slice(0, length);
  const endOffset = startOffset + length + close.length;
  const candidate = {
    tex,
    before: src.charAt(pos - 1),
    after: src.slice(endOffset, endOffset + 2),
  };
  if (!tex.trim() || !isFormula(candidate)) return false;
  if (!silent) state.push('math', '', 0).content = tex.trim();
  state.pos = endOffset;
  return true;
}

/** Parses a formula on its own lines. An unterminated one extends to `endLine`. */
function parseBlockMath(
  state: StateBlock,
  startLine: number,
  endLine: number,
  silent: boolean,
): boolean {
  const getLineOffset = (line: number) => (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  const delimiter = DISPLAY_DELIMITERS.find(({ open }) =>
    state.src.startsWith(open, getLineOffset(startLine)),
  );
  if (!delimiter) return false;

  const { open, close, isFormula } = delimiter;
  const lineLimit = Math.min(endLine, startLine + MAX_FORMULA_LINE_COUNT);
  const lines: string[] = [];
  for (let line = startLine; line < lineLimit && !state.isEmpty(line); line++) {
    const offset = getLineOffset(line) + (line === startLine ? open.length : 0);
    const text = state.src.slice(offset, state.eMarks[line]);
    lines.push(text.trimEnd());
    if (text.includes(close)) break;
  }

  const body = lines.join('\n');
  const closeIndex = body.indexOf(close);
  const tex = closeIndex < 0 ? body : body.slice(0, closeIndex);
  const isOpenerAlone = lines[0] === '';
  const isWholeBlock =
    closeIndex < 0
      ? isOpenerAlone && startLine + lines.length === endLine
      : closeIndex + close.length === body.length;
  if (!isWholeBlock || !tex.trim()) return false;
  if (!isOpenerAlone && !isFormula({ tex, before: '', after: '' })) return false;
  if (silent) return true;

  state.line = startLine + lines.length;
  Object.assign(state.push('math', '', 0), { content: tex.trim(), map: [startLine, state.line] });
  return true;
}

/** Parses `$…$`, `$$…$$`, `\(…\)` and `\[…\]` as formulas, and leaves prices as text. */
export function addMathRules(parser: MarkdownIt): void {
  parser.inline.ruler.before('escape', 'math', parseInlineMath);
  parser.block.ruler.after('fence', 'math', parseBlockMath, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  });
}
