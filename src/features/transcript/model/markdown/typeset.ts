import 'mathjax-full/js/input/tex/ams/AmsConfiguration.js';
import 'mathjax-full/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import 'mathjax-full/js/input/tex/braket/BraketConfiguration.js';
import 'mathjax-full/js/input/tex/cancel/CancelConfiguration.js';
import 'mathjax-full/js/input/tex/configmacros/ConfigMacrosConfiguration.js';

import { liteAdaptor } from 'mathjax-full/js/adaptors/liteAdaptor.js';
import type { LiteElement } from 'mathjax-full/js/adaptors/lite/Element.js';
import { RegisterHTMLHandler } from 'mathjax-full/js/handlers/html.js';
import { TeX } from 'mathjax-full/js/input/tex.js';
import { mathjax } from 'mathjax-full/js/mathjax.js';
import { SVG } from 'mathjax-full/js/output/svg.js';

const LONGEST_FORMULA = 5000;
/** In ems. A phone makes a bitmap of the whole drawing, however little of it shows. */
const LARGEST_AREA = 4000;
const UNITS_PER_EM = 1000;

/** Sizes are in ems. `depth` is how far it hangs below the line. */
export interface Drawing {
  svg: string;
  width: number;
  height: number;
  depth: number;
}

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

// No package that defines macros is loaded, so one formula cannot change how another is drawn.
const typesetter = mathjax.document('', {
  InputJax: new TeX({
    packages: ['base', 'ams', 'boldsymbol', 'braket', 'cancel', 'configmacros'],
    macros: {
      bm: ['\\boldsymbol{#1}', 1],
      // A real tag is placed against the width of a page, and there is none here.
      tag: ['\\qquad\\text{(#1)}', 1],
      label: ['', 1],
      // A chosen colour may not be readable in both themes.
      color: ['', 1],
      textcolor: ['{#2}', 2],
    },
    formatError: (_: unknown, { message }: { message: string }) => {
      throw new Error(message);
    },
  }),
  OutputJax: new SVG({ fontCache: 'none' }),
});

/** MathJax leaves the lines of an array to a style sheet. */
const withRules = (svg: string) =>
  svg.replace(/data-(?:line|frame)="\w+"/g, 'stroke-width="70" fill="none"');

const withoutWebAttributes = (svg: string) =>
  svg.replace(/ (?:data-[\w-]+|style|class|role|focusable|href)="[^"]*"/g, '');

/**
 * MathJax clips stretched brackets and arrows with nested `<svg>` elements, whose `x` and `y`
 * react-native-svg ignores. Replaces each one inside `root` with an equivalent clipped group.
 */
function replaceNestedViewports(root: LiteElement): void {
  for (const viewport of adaptor.tags(root, 'svg').filter((element) => element !== root)) {
    const { x = 0, y = 0, viewBox } = viewport.attributes;
    const bounds = String(viewBox).split(' ').map(Number);
    const [left = 0, top = 0, width, height] = bounds;
    const id = `clip${bounds.join('_')}`;
    const clipPath = adaptor.node('clipPath', { id }, [
      adaptor.node('rect', { x: left, y: top, width, height }),
    ]);
    const transform = `translate(${Number(x) - left},${Number(y) - top})`;
    const group = adaptor.node('g', { transform }, [
      adaptor.node('defs', {}, [clipPath]),
      adaptor.node('g', { 'clip-path': `url(#${id})` }, adaptor.childNodes(viewport)),
    ]);
    adaptor.replace(group, viewport);
  }
}

/** Returns undefined when `tex` is invalid or its drawing would be too large. */
export function typeset(tex: string, display: boolean): Drawing | undefined {
  if (tex.length > LONGEST_FORMULA) return undefined;
  try {
    const root = adaptor.firstChild(
      typesetter.convert(tex, { display }) as LiteElement,
    ) as LiteElement;
    replaceNestedViewports(root);
    const svg = adaptor.outerHTML(root);
    const [, top = 0, width = 0, height = 0] = (/^<svg[^>]* viewBox="([^"]+)"/.exec(svg)?.[1] ?? '')
      .split(' ')
      .map((units) => Number(units) / UNITS_PER_EM);
    if (width <= 0 || height <= 0 || Math.max(1, width) * Math.max(1, height) > LARGEST_AREA)
      return undefined;
    return { svg: withoutWebAttributes(withRules(svg)), width, height, depth: height + top };
  } catch {
    return undefined;
  }
}
