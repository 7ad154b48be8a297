import { outputText, RESULT_LIMIT, type Step } from '@consort/engine/transcript';
import { useTranslation } from 'react-i18next';

import { Text } from '@/ui';

import { failureOf } from '../../model/ending';
import { lengthIfCut, resultsOf } from '../../model/steps';
import { Markdown } from '../markdown/Markdown';
import { Notice } from '../Notice';
import { PlainText } from '../PlainText';
import { Labelled } from './Labelled';

/** What a call gave, or why it failed. An agent writes markdown; a tool's text is shown as it is. */
export function Outcome({ step }: { step: Step }) {
  const { t } = useTranslation('transcript');
  if (step.status === 'running') return null;

  const results = resultsOf(step);
  const failure = failureOf(step);
  const length = lengthIfCut(step);
  const ownError = step.failure === 'error' && !step.fault && results.length > 0;
  const fromAgent = step.type === 'delegate';
  return (
    <>
      {length !== undefined && (
        <Notice tone="muted" title={t('step.cut', { limit: RESULT_LIMIT, length })} />
      )}
      {results.length > 0 && (
        <Labelled
          label={t(ownError ? 'step.error' : fromAgent ? 'agent.returned' : 'step.result')}
          copy={() => outputText(step.output)}
        >
          {results.map(({ text, structured }, index) =>
            fromAgent && !structured ? (
              <Markdown key={index} text={text} />
            ) : (
              <PlainText key={index} text={text} variant={structured ? 'code' : 'label'} />
            ),
          )}
        </Labelled>
      )}
      {!failure && !step.output?.length && !step.thread?.messages.length && (
        <Text variant="label" tone="muted">
          {t('step.noResult')}
        </Text>
      )}
      {failure && !ownError && <Notice {...failure} />}
    </>
  );
}
