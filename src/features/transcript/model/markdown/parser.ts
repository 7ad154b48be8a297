import cjkFriendly from 'markdown-it-cjk-friendly';
import { MarkdownIt } from 'react-native-markdown-renderer';

import { mathRules } from './math-rules';

/** A text's link definitions, by label. */
export type References = Record<string, { href: string; title: string }>;

function createParser() {
  const parser = MarkdownIt({ html: false, linkify: true }).use(cjkFriendly).use(mathRules);
  // Otherwise file names such as main.py become links.
  parser.linkify.set({ fuzzyLink: false });
  // A refused link would be left as raw markup. Reading spans keeps its words and drops its address.
  parser.validateLink = () => true;
  return parser;
}

/** Finds blocks and leaves their words unread, so only words that are drawn or changed cost time. */
export const blockParser = createParser().disable(['inline', 'linkify', 'text_join']);

export const inlineParser = createParser();
