import cjkFriendly from 'markdown-it-cjk-friendly';
import { MarkdownIt } from 'react-native-markdown-renderer';

import { canOpen } from '../links';
import { addMathRules } from './math-rules';

/** A text's link definitions, by label. */
export type References = Record<string, { href: string; title: string }>;

/** CJK text has no space after a URL, so its punctuation also ends one. */
const URL_CHARACTERS = /^[^\s，。、；：！？（）【】「」『』《》“”]*/;

const createParser = () =>
  MarkdownIt({ html: false, linkify: true }).use(cjkFriendly).use(addMathRules);

/** Skips inline parsing, which then runs only for blocks that are rendered or changed. */
export const blockParser = createParser().disable(['inline', 'linkify', 'text_join']);
// Otherwise a line such as "[ERROR]: timeout" is consumed as a link definition.
blockParser.validateLink = canOpen;

export const inlineParser = createParser();
// A rejected link would stay raw markup. `parseInline` keeps its label and drops its URL instead.
inlineParser.validateLink = () => true;
// Otherwise file names such as main.py become links.
inlineParser.linkify.set({ fuzzyLink: false });
// The "https:" schema is an alias of "http:".
inlineParser.linkify.add('http:', {
  validate(text, offset) {
    const candidate = URL_CHARACTERS.exec(text.slice(offset))?.[0] ?? '';
    return blockParser.linkify.testSchemaAt(candidate, 'http:', 0);
  },
});
