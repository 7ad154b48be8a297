import { JOB_STEP_LIMIT } from '@consort/engine/jobs';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Row, Section, showMenu, showToast } from '@/ui';

import { useStepTargets } from '../../hooks/use-step-targets';
import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';
import { findStepTarget, getStepName, type StepTarget } from '../../model/step-targets';
import { StepEditor } from './StepEditor';
import { StepTargetPicker } from './StepTargetPicker';

export function StepsSection({ errors }: { errors: FormError[] }) {
  const { t } = useTranslation(['jobs', 'common']);
  const { control, getValues } = useFormContext<JobFormValues>();
  const {
    fields: steps,
    append,
    insert,
    move,
    remove,
    update,
  } = useFieldArray({ control, name: 'steps' });
  const [jobTarget, serverId] = useWatch({ control, name: ['target', 'serverId'] });
  const targets = useStepTargets();
  // `replacedIndex` is absent when the picker adds a step.
  const [picker, setPicker] = useState<{ open: boolean; replacedIndex?: number }>({ open: false });

  function handleChoose({ id: targetId, kind: targetType }: StepTarget) {
    const { replacedIndex: index } = picker;
    if (index === undefined)
      append({ targetType, targetId, argumentsText: '' }, { shouldFocus: false });
    else update(index, { ...getValues(`steps.${index}`), targetType, targetId });
  }

  function removeStep(index: number) {
    const step = getValues(`steps.${index}`);
    remove(index);
    showToast({
      message: t('steps.removed'),
      action: {
        label: t('common:undo'),
        onPress: () => insert(index, step, { shouldFocus: false }),
      },
    });
  }

  const showActions = (index: number, name: string) =>
    showMenu({
      title: name,
      subtitle: t('steps.numbered', { number: index + 1 }),
      items: [
        {
          icon: ArrowUp,
          label: t('steps.moveUp'),
          disabled: index === 0,
          onPress: () => move(index, index - 1),
        },
        {
          icon: ArrowDown,
          label: t('steps.moveDown'),
          disabled: index === steps.length - 1,
          onPress: () => move(index, index + 1),
        },
        {
          icon: Replace,
          label: t('steps.replace'),
          onPress: () => setPicker({ open: true, replacedIndex: index }),
        },
        { icon: Trash, label: t('common:remove'), danger: true, onPress: () => removeStep(index) },
      ],
    });

  return (
    <>
      <Section
        title={t('steps.title')}
        hint={t(steps.length > 0 ? 'steps.hint' : 'steps.emptyHint')}
        error={getErrorMessage(errors, 'steps')}
      >
        {steps.map((step, index) => {
          const name = getStepName(step, targets);
          return (
            <StepEditor
              key={step.id}
              index={index}
              name={name}
              target={findStepTarget(step, targets)}
              errors={errors.filter(({ fieldPath }) => fieldPath === `steps.${index}`)}
              onShowActions={() => showActions(index, name)}
            />
          );
        })}
        <Row
          icon={Plus}
          title={t('steps.add')}
          disabled={steps.length >= JOB_STEP_LIMIT}
          onPress={() => setPicker({ open: true })}
        />
      </Section>
      <StepTargetPicker
        open={picker.open}
        onClose={() => setPicker({ ...picker, open: false })}
        targets={
          jobTarget === 'server'
            ? targets.filter(({ participant }) => participant.serverId === serverId)
            : targets
        }
        onChoose={handleChoose}
      />
    </>
  );
}
