import Folder from 'lucide-react-native/icons/folder';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FolderPicker, useFolderName } from '@/features/folders';
import { findModel, ModelPicker, useModelInfo, type ModelSource } from '@/features/providers';
import { Row, Section } from '@/ui';

import { getErrorMessage, type FormError } from '../../model/editor/form-errors';
import type { JobFormValues } from '../../model/editor/job-form';

interface Props {
  /** The models of the job's server. Undefined for a device job. */
  modelSource?: ModelSource;
  errors: FormError[];
}

/** The job's folder and model. */
export function DetailsSection({ modelSource, errors }: Props) {
  const { t } = useTranslation('jobs');
  const { field: folderField } = useController<JobFormValues, 'folderId'>({ name: 'folderId' });
  const { field: modelField } = useController<JobFormValues, 'model'>({ name: 'model' });
  const [openPicker, setOpenPicker] = useState<'folder' | 'model'>();
  const folderName = useFolderName(folderField.value);
  const deviceModel = useModelInfo(modelField.value);
  const model =
    (modelField.value && findModel(modelSource?.models, modelField.value)) ?? deviceModel;
  const closePicker = () => setOpenPicker(undefined);

  return (
    <>
      <Section error={getErrorMessage(errors, 'model')}>
        <Row
          chevron
          icon={Folder}
          title={t('editor.folder')}
          value={folderName}
          onPress={() => setOpenPicker('folder')}
        />
        <Row
          chevron
          icon={Sparkles}
          title={t('editor.model')}
          value={model?.displayName ?? t('editor.choose')}
          onPress={() => setOpenPicker('model')}
        />
      </Section>
      <FolderPicker
        kind="jobs"
        open={openPicker === 'folder'}
        onClose={closePicker}
        value={folderField.value}
        onChoose={folderField.onChange}
      />
      <ModelPicker
        open={openPicker === 'model'}
        onClose={closePicker}
        source={modelSource}
        value={modelField.value}
        onChoose={modelField.onChange}
      />
    </>
  );
}
