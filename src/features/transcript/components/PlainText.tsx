import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

import { textRunsOf } from '../model/runs';
import { Portions } from './Portions';

const RUN_LENGTH = 2000;
const RUNS_PER_PORTION = 5;

interface Props {
  text: string;
  variant: 'body' | 'label' | 'code';
  /** Holds nothing back, however long it is. */
  whole?: boolean;
}

/** Text of any length, exactly as it was written. */
export const PlainText = memo(function PlainText({ text, variant, whole }: Props) {
  return (
    <View>
      <Portions items={textRunsOf(text, RUN_LENGTH)} portion={whole ? Infinity : RUNS_PER_PORTION}>
        {(shown) =>
          shown.map((run, index) => (
            <Text key={index} variant={variant} selectable>
              {run}
            </Text>
          ))
        }
      </Portions>
    </View>
  );
});
