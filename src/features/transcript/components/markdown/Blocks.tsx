import { memo } from 'react';
import { View } from 'react-native';

import { hairline, makeStyles, space, typeScale } from '@/ui';

import type { Block, ListItem } from '../../model/markdown/blocks';
import { startsRightToLeft } from '../../model/markdown/direction';
import type { References } from '../../model/markdown/parser';
import { CodeBlock } from './CodeBlock';
import { ReferencesContext } from './contexts';
import { FormulaBlock } from './Formula';
import { ListItemFrame } from './ListItemFrame';
import { Prose } from './Prose';
import { Table } from './Table';

export const BLOCK_GAP = space.md;
const ITEM_GAP = space.xs;

/** Keys are positions, so a block that grows is updated in place. Only the last can be `live`. */
function renderBlocks(blocks: Block[], live: boolean) {
  return blocks.map((block, index) => (
    <BlockView key={index} block={block} live={live && index === blocks.length - 1} />
  ));
}

const Item = memo(function Item({
  item,
  depth,
  live,
}: {
  item: ListItem;
  depth: number;
  live: boolean;
}) {
  const styles = useStyles();
  const [firstBlock] = item.blocks;
  // Most items are one paragraph, which needs no wrapping view.
  const isSingleParagraph = item.blocks.length === 1 && firstBlock?.type === 'paragraph';
  return (
    <ListItemFrame item={item} depth={depth}>
      {isSingleParagraph ? (
        <Prose source={firstBlock.text} live={live} style={styles.itemBody} />
      ) : (
        <View style={styles.itemBody}>{renderBlocks(item.blocks, live)}</View>
      )}
    </ListItemFrame>
  );
});

const BlockView = memo(function BlockView({ block, live }: { block: Block; live: boolean }) {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <Prose source={block.text} live={live} />;
    case 'heading':
      // The screen's own title is the first level.
      return (
        <Prose
          role="heading"
          aria-level={Math.min(6, block.level + 1)}
          source={block.text}
          live={live}
          style={[styles.title, styles.subtitle][block.level - 1] ?? styles.minorTitle}
        />
      );
    case 'code':
      return <CodeBlock code={block.code} language={block.language} live={live} />;
    case 'math':
      return <FormulaBlock tex={block.tex} live={live} />;
    case 'table':
      return <Table block={block} live={live} />;
    case 'rule':
      return <View role="separator" style={styles.rule} />;
    case 'quote':
      return (
        <View
          style={[
            styles.quote,
            startsRightToLeft(block.blocks) ? styles.ruledRight : styles.ruledLeft,
          ]}
        >
          {renderBlocks(block.blocks, live)}
        </View>
      );
    case 'list':
      return (
        <View role="list" style={[styles.list, block.continued && styles.continued]}>
          {block.items.map((item, index) => (
            <Item
              key={index}
              item={item}
              depth={block.depth}
              live={live && index === block.items.length - 1}
            />
          ))}
        </View>
      );
  }
});

/** A run of a document's blocks. Runs are spaced, like blocks, by `BLOCK_GAP`. */
export const Blocks = memo(function Blocks({
  blocks,
  references,
  live,
}: {
  blocks: Block[];
  references: References;
  live: boolean;
}) {
  const styles = useStyles();
  return (
    <ReferencesContext value={references}>
      <View style={styles.run}>{renderBlocks(blocks, live)}</View>
    </ReferencesContext>
  );
});

const useStyles = makeStyles((colors) => ({
  run: { gap: BLOCK_GAP },
  title: { ...typeScale.display, marginTop: space.sm },
  subtitle: { ...typeScale.heading, marginTop: space.sm },
  minorTitle: { ...typeScale.title, marginTop: space.xs },
  rule: { height: hairline, marginVertical: space.sm, backgroundColor: colors.border },
  quote: { gap: space.sm, borderColor: colors.border },
  ruledLeft: { borderLeftWidth: 3, paddingLeft: space.md },
  ruledRight: { borderRightWidth: 3, paddingRight: space.md },
  itemBody: { flexGrow: 1, flexShrink: 1, gap: ITEM_GAP },
  list: { gap: ITEM_GAP },
  continued: { marginTop: ITEM_GAP - BLOCK_GAP },
}));
