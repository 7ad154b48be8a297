import { memo, useMemo } from 'react';
import { useWindowDimensions, View, type StyleProp, type TextStyle } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { hairline, makeStyles, radius, space, typeScale } from '@/ui';

import type { BlockOf } from '../../model/markdown/blocks';
import { columnWidths } from '../../model/markdown/columns';
import { Portions } from '../Portions';
import { Prose } from './Prose';
import { Sideways } from './Sideways';

const CELLS_PER_PORTION = 600;

interface RowProps {
  cells: string[];
  columns: StyleProp<TextStyle>[];
  head: boolean;
  live?: boolean;
}

const Row = memo(function Row({ cells, columns, head, live }: RowProps) {
  const styles = useStyles();
  const liveCell = live ? cells.findLastIndex(Boolean) : -1;
  return (
    <View role="row" style={head ? styles.head : styles.row}>
      {cells.map((cell, index) => (
        <Prose
          key={index}
          role={head ? 'columnheader' : 'cell'}
          source={cell}
          live={index === liveCell}
          style={head ? [columns[index], styles.title] : columns[index]}
        />
      ))}
    </View>
  );
});

export function Table({
  block: { rows, alignments },
  live,
}: {
  block: BlockOf<'table'>;
  live?: boolean;
}) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const widths = useShallow(columnWidths)(rows);
  const columns = useMemo(
    () =>
      widths.map((width, index) => [
        styles.cell,
        { width: width * fontScale, flexGrow: width, textAlign: alignments[index] },
      ]),
    [widths, alignments, fontScale, styles],
  );

  return (
    <View style={styles.frame}>
      <Portions items={rows} portion={Math.ceil(CELLS_PER_PORTION / widths.length)} live={live}>
        {(shown) => (
          <Sideways contentContainerStyle={styles.fill}>
            <View role="table" style={styles.fill}>
              {shown.map((cells, index) => (
                <Row
                  key={index}
                  cells={cells}
                  columns={columns}
                  head={index === 0}
                  live={!!live && index === rows.length - 1}
                />
              ))}
            </View>
          </Sideways>
        )}
      </Portions>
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
  fill: { flexGrow: 1 },
  head: { flexDirection: 'row', backgroundColor: colors.fill },
  row: { flexDirection: 'row', borderTopWidth: hairline, borderColor: colors.border },
  cell: { ...typeScale.label, paddingHorizontal: space.md, paddingVertical: space.sm },
  title: { fontWeight: '600' },
}));
