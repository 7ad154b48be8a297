import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/i18n';
import { Cluster, hairline, makeStyles, space, Text } from '@/ui';

import { countTokens, type DayTotals } from '../model/report';

const PLOT_HEIGHT = 120;
/** Keeps a day with very few tokens visible. */
const MIN_BAR_HEIGHT = 2;
const SERIES = ['input', 'output'] as const;

/** A stacked bar chart of input and output tokens for each of `days`. */
export function UsageChart({ days }: { days: DayTotals[] }) {
  const { t } = useTranslation('usage');
  const styles = useStyles();
  const maxTokens = Math.max(...days.map(countTokens));
  const axisDays = [...days.slice(0, 1), ...days.slice(-1)];

  return (
    <View accessible role="img" aria-label={t('chart.label', { maxTokens })} style={styles.chart}>
      <Text variant="caption" tone="subtle">
        {t('chart.scale', { maxTokens })}
      </Text>
      <View style={styles.plot}>
        {days.map((day) => (
          <View key={day.timestamp} style={styles.column}>
            {countTokens(day) > 0 && (
              <View style={[styles.bar, { height: `${(countTokens(day) / maxTokens) * 100}%` }]}>
                <View style={[styles.output, { flexGrow: day.output }]} />
                <View style={[styles.input, { flexGrow: day.input }]} />
              </View>
            )}
          </View>
        ))}
      </View>
      <View style={styles.axis}>
        {axisDays.map(({ timestamp }) => (
          <Text key={timestamp} variant="caption" tone="subtle">
            {formatDate(timestamp, 'day')}
          </Text>
        ))}
      </View>
      <Cluster style={styles.legend}>
        {SERIES.map((series) => (
          <View key={series} style={styles.legendItem}>
            <View style={[styles.swatch, styles[series]]} />
            <Text variant="caption" tone="muted">
              {t(`chart.${series}`)}
            </Text>
          </View>
        ))}
      </Cluster>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  chart: { gap: space.xs },
  plot: {
    height: PLOT_HEIGHT,
    flexDirection: 'row',
    borderTopWidth: hairline,
    borderBottomWidth: hairline,
    borderColor: colors.border,
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  bar: {
    width: '68%',
    maxWidth: 36,
    minHeight: MIN_BAR_HEIGHT,
    overflow: 'hidden',
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
  input: { backgroundColor: colors.outline },
  output: { backgroundColor: colors.text },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  legend: { justifyContent: 'center', columnGap: space.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
}));
