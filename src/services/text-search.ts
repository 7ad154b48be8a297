/** A match with some of the text around it, on one line. */
export interface Excerpt {
  before: string;
  match: string;
  after: string;
}

export interface Matcher {
  /** Whether the text holds every word of the query. It passes the text's JSON too. */
  test: (text: string) => boolean;
  excerpt: (text: string) => Excerpt | null;
}

const QUERY_LIMIT = 200;
const CONTEXT_BEFORE = 24;
const CONTEXT_AFTER = 140;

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

const oneLine = (text: string) => text.replace(/\s+/g, ' ');

/**
 * Finds a query's words whatever their case, accents or width, also inside longer words, as scripts
 * without spaces need. The query is widened to every spelling, so the texts are searched as they
 * are. Null for a blank query.
 */
export function createMatcher(query: string): Matcher | null {
  const patterns = fold(query.slice(0, QUERY_LIMIT)).split(/\s+/).filter(Boolean).map(wordPattern);
  if (patterns.length === 0) return null;
  const phrase = new RegExp(patterns.map(({ source }) => source).join('\\s+'), 'i');
  const test = (text: string) => patterns.every((pattern) => pattern.test(text));
  return {
    test,
    excerpt(text) {
      const found = test(text) && (phrase.exec(text) ?? patterns[0]?.exec(text));
      if (!found) return null;
      const start = Math.max(found.index - CONTEXT_BEFORE, 0);
      const end = found.index + found[0].length;
      const before = oneLine(text.slice(start, found.index));
      return {
        // A cut lands on a word's start where there is one, and never inside an emoji.
        before: start > 0 ? `…${before.replace(/^\S* |^[\udc00-\udfff]/, '')}` : before.trimStart(),
        match: oneLine(found[0]),
        after: oneLine(text.slice(end, end + CONTEXT_AFTER)).replace(/[\ud800-\udbff]$/, ''),
      };
    },
  };
}
