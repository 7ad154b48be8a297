import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, space } from '@/ui';

import { previewArguments } from '../../model/editor/argument-fields';
import type { FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';
import { parseArguments } from '../../model/editor/json-text';
import { joinLabels } from '../../model/runs/run-text';
import type { StepTarget } from '../../model/step-targets';
import { StepNumber } from '../StepNumber';
import { ArgumentsEditor } from './ArgumentsEditor';
import { SideEffectMark } from './SideEffectMark';

interface Props {
  index: number;
  name: string;
  /** Undefined when the step's tool or agent no longer exists. */
  target: StepTarget | undefined;
  /** This step's errors only. */
  errors: FormError[];
  onShowActions: () => void;
}

export function StepEditor({ index, name, target, errors, onShowActions }: Props) {
  const { t } = useTranslation(['jobs', 'common']);
  const { value: argumentsText, onChange } = useController<
    JobFormValues,
    `steps.${number}.argumentsText`
  >({ name: `steps.${index}.argumentsText` }).field;
  // A step that was just added has no arguments yet. One with an error stays open once it is fixed.
  const [isExpanded, setIsExpanded] = useState(argumentsText === '');
  if (errors.length > 0 && !isExpanded) setIsExpanded(true);

  const parseResult = parseArguments(argumentsText);
  const args = 'value' in parseResult ? parseResult.value : undefined;
  const label = t('steps.numbered', { number: index + 1 });

  return (
    <View role="group" aria-label={label}>
      <Row
        leading={<StepNumber index={index} />}
        title={name}
        detail={joinLabels([target?.sourceName, !isExpanded && args && previewArguments(args)])}
        lines={isExpanded ? undefined : 1}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        actions={
          <IconButton
            icon={Ellipsis}
            label={t('common:moreFor', { name: label })}
            onPress={onShowActions}
          />
        }
      >
        {target && <SideEffectMark target={target} />}
      </Row>
      {isExpanded && (
        <View style={styles.arguments}>
          <ArgumentsEditor
            target={target}
            text={argumentsText}
            onChangeText={onChange}
            errors={errors}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  arguments: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
