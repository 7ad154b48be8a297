import { outputText, type Step } from '@consort/engine/transcript';
import { View } from 'react-native';

import { makeStyles, space } from '@/ui';

import { VoiceContext } from '../markdown/contexts';
import { Markdown } from '../markdown/Markdown';

export function Reasoning({ step }: { step: Step }) {
  const styles = useStyles();
  return (
    <View style={styles.reasoning}>
      <VoiceContext value="quiet">
        <Markdown text={outputText(step.output)} streaming={step.status === 'running'} />
      </VoiceContext>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // The rule is centred under a step's 16-point marker.
  reasoning: {
    marginLeft: space.sm - 1,
    marginBottom: space.sm,
    paddingLeft: space.lg - 1,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
