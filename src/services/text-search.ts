import { stripMarkdown } from './snippet';

/** A match with some of the text around it, on one line. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

export interface Matcher {
  /** One for each word of the query. */
  patterns: RegExp[];
  /** Whether the text holds every word of the query. It passes the text's JSON too. */
  test: (text: string) => boolean;
  excerpt: (markdown: string) => Excerpt | null;
}

const QUERY_LIMIT = 200;
const CONTEXT_BEFORE = 24;
const CONTEXT_AFTER = 140;
/** Characters of markdown on each side of a match that are converted to plain text. */
const SOURCE_CONTEXT = 500;

/** Accents, and Hebrew and Arabic vowel points. Japanese voicing marks make another letter. */
const MARK = '[\\u0300-\\u036f\\u0591-\\u05bd\\u05c1\\u05c2\\u064b-\\u065f]';
const MARKS = new RegExp(MARK, 'g');

/** Letters that Unicode does not take apart, as people type them without the key. */
const TYPED_AS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};

/** Latin, Greek, Cyrillic and Arabic letters, quotation marks, and full- and half-width forms. */
const RANGES_WITH_VARIANTS = [
  [0xc0, 0x52f],
  [0x622, 0x626],
  [0x1e00, 0x1fff],
  [0x2018, 0x201d],
  [0xff01, 0xff9f],
] as const;

function fold(text: string): string {
  const bare = text.normalize('NFKD').replace(MARKS, '').normalize('NFC').toLowerCase();
  return Array.from(bare, (letter) => TYPED_AS[letter] ?? letter).join('');
}

let variants: Map<string, string> | undefined;

/** The characters that fold to the given text. */
function variantsOf(folded: string): string {
  if (!variants) {
    variants = new Map();
    for (const [first, last] of RANGES_WITH_VARIANTS) {
      for (let code: number = first; code <= last; code++) {
        const character = String.fromCharCode(code);
        const key = fold(character);
        variants.set(key, (variants.get(key) ?? '') + character);
      }
    }
  }
  return variants.get(folded) ?? '';
}

const anyForm = (letter: string) => `[${letter.replace(/[\\\]^-]/, '\\$&')}${variantsOf(letter)}]`;

function letterPattern(letter: string): string {
  if (letter.length > 1) return letter;
  if (letter === '"' || letter === '\\') return `\\\\?${anyForm(letter)}`;
  const pieces = [...letter.normalize('NFD')];
  if (pieces.length > 1) return `(?:${letter}|${pieces.map(anyForm).join('')})`;
  return `${anyForm(letter)}${MARK}*`;
}

function wordPattern(word: string): RegExp {
  const source = word.replace(/ss|ae|oe|./gu, (letters) => {
    const spelled = Array.from(letters, letterPattern).join('');
    return /^\w\w$/.test(letters) ? `(?:${spelled}|[${variantsOf(letters)}])` : spelled;
  });
  return new RegExp(source, 'i');
}

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ');

function createExcerpt({ input, index, 0: matchedText }: RegExpExecArray): Excerpt {
  const start = Math.max(index - CONTEXT_BEFORE, 0);
  const end = index + matchedText.length;
  const before = collapseWhitespace(input.slice(start, index));
  return {
    // Truncates at a word boundary if there is one, and never inside a surrogate pair.
    before: start > 0 ? `…${before.replace(/^\S* |^[\udc00-\udfff]/, '')}` : before.trimStart(),
    match: collapseWhitespace(matchedText),
    after: collapseWhitespace(input.slice(end, end + CONTEXT_AFTER)).replace(
      /[\ud800-\udbff]$/,
      '',
    ),
  };
}

/**
 * Matches the words of `query` regardless of case, accents and character width, also inside longer
 * words, as scripts without spaces require. The patterns cover every spelling, so the searched text
 * needs no normalization. Returns null for a blank query.
 */
export function createMatcher(query: string): Matcher | null {
  const patterns = fold(query.slice(0, QUERY_LIMIT)).split(/\s+/).filter(Boolean).map(wordPattern);
  const [firstPattern] = patterns;
  if (!firstPattern) return null;
  const phrasePattern = new RegExp(patterns.map(({ source }) => source).join('\\s+'), 'i');
  const test = (text: string) => patterns.every((pattern) => pattern.test(text));
  const findMatch = (text: string) => phrasePattern.exec(text) ?? firstPattern.exec(text);
  return {
    patterns,
    test,
    excerpt(markdown) {
      const sourceMatch = test(markdown) && findMatch(markdown);
      if (!sourceMatch) return null;
      const { index } = sourceMatch;
      const nearbySource = markdown.slice(
        Math.max(index - SOURCE_CONTEXT, 0),
        index + SOURCE_CONTEXT,
      );
      // A match inside markdown syntax, such as a link's URL, exists only in the source.
      return createExcerpt(findMatch(stripMarkdown(nearbySource)) ?? sourceMatch);
    },
  };
}

/**
 * True if `matcher` extends `previous`, and so matches no text that `previous` rejects. It compares
 * patterns rather than queries, because "strass" matches "Straße" although "stras" does not.
 */
export function isRefinement(matcher: Matcher, previous: Matcher): boolean {
  return previous.patterns.every(({ source }, index) =>
    matcher.patterns[index]?.source.startsWith(source),
  );
}
