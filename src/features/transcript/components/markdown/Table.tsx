import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo, useState } from 'react';
import { useWindowDimensions, View, type StyleProp, type TextStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { column, hairline, Icon, makeStyles, radius, space, typeScale } from '@/ui';

import type { BlockOf } from '../../model/markdown/blocks';
import { estimateColumnWidths, fitColumns } from '../../model/markdown/columns';
import { Portions } from '../Portions';
import { Prose } from './Prose';
import { Sideways } from './Sideways';
import { useCodeBackground } from './use-prose-styles';

/** Divided by the column count, this gives the row groups in one portion. */
const GROUP_COLUMNS_PER_PORTION = 60;

interface RowProps {
  cells: string[];
  columnStyles: StyleProp<TextStyle>[];
  live?: boolean;
}

const HeaderRow = memo(function HeaderRow({ cells, columnStyles }: RowProps) {
  const styles = useStyles();
  const background = useCodeBackground();
  return (
    <View role="row" style={[styles.header, background]}>
      {cells.map((cell, index) => (
        <Prose
          key={index}
          role="columnheader"
          source={cell}
          style={[columnStyles[index], styles.headerCell]}
        />
      ))}
    </View>
  );
});

const BodyRow = memo(function BodyRow({ cells, columnStyles, live }: RowProps) {
  const styles = useStyles();
  const liveIndex = live ? cells.findLastIndex(Boolean) : -1;
  return (
    <View role="row" style={styles.row}>
      {cells.map((cell, index) => (
        <Prose
          key={index}
          role="cell"
          source={cell}
          live={index === liveIndex}
          style={columnStyles[index]}
        />
      ))}
    </View>
  );
});

const RowGroup = memo(function RowGroup({
  rows,
  columnStyles,
  live,
}: Omit<RowProps, 'cells'> & { rows: string[][] }) {
  return (
    <View role="rowgroup">
      {rows.map((cells, index) => (
        <BodyRow
          key={index}
          cells={cells}
          columnStyles={columnStyles}
          live={live && index === rows.length - 1}
        />
      ))}
    </View>
  );
});

/** Marks hidden columns. A table that is cut at a column's edge would otherwise look complete. */
const OverflowHint = memo(function OverflowHint() {
  const styles = useStyles();
  const background = useCodeBackground();
  return (
    <View style={[styles.overflowHint, background]}>
      <Icon icon={ChevronRight} size={16} />
    </View>
  );
});

export function Table({ block, live }: { block: BlockOf<'table'>; live: boolean }) {
  const { header, rowGroups, alignments } = block;
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [hasScrolled, setHasScrolled] = useState(false);
  const availableWidth = (Math.min(windowWidth, column.maxWidth) - 2 * space.lg) / fontScale;
  const contentWidths = useShallow(estimateColumnWidths)(block);
  const columns = useMemo(
    () => fitColumns(contentWidths, availableWidth),
    [contentWidths, availableWidth],
  );
  const columnStyles = useMemo(
    () =>
      columns.map(({ width, flexGrow }, index) => [
        styles.cell,
        { width: width * fontScale, flexGrow, textAlign: alignments[index] },
      ]),
    [columns, alignments, fontScale, styles],
  );
  const isOverflowing = columns.reduce((total, { width }) => total + width, 0) > availableWidth;

  return (
    <View style={styles.frame}>
      <Portions
        items={rowGroups}
        portion={Math.ceil(GROUP_COLUMNS_PER_PORTION / header.length)}
        live={live}
      >
        {(visibleGroups) => (
          <Sideways contentContainerStyle={styles.fullWidth} onScroll={() => setHasScrolled(true)}>
            <View role="table" style={styles.fullWidth}>
              <HeaderRow cells={header} columnStyles={columnStyles} />
              {visibleGroups.map((rows, index) => (
                <RowGroup
                  key={index}
                  rows={rows}
                  columnStyles={columnStyles}
                  live={live && index === rowGroups.length - 1}
                />
              ))}
            </View>
          </Sideways>
        )}
      </Portions>
      {isOverflowing && !hasScrolled && <OverflowHint />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: hairline,
    borderColor: colors.border,
  },
  overflowHint: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingVertical: 10,
    paddingRight: space.xs,
    pointerEvents: 'none',
  },
  fullWidth: { flexGrow: 1 },
  header: { flexDirection: 'row' },
  row: { flexDirection: 'row', borderTopWidth: hairline, borderColor: colors.border },
  cell: { ...typeScale.label, paddingHorizontal: space.md, paddingVertical: space.sm },
  headerCell: { fontWeight: '600' },
}));
