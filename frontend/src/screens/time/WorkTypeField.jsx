import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components';
import { useWorkspace } from '../../hooks/useMember';
import { useDefaultWorkType } from './useDefaultWorkType';

export function WorkTypeField({ form, name, ...props }) {
  const { t } = useTranslation();
  const { workTypes } = useWorkspace();
  const [, setDefaultWorkType] = useDefaultWorkType();
  const selectedWorkType = useWatch({ control: form.control, name });
  // An older entry may have a work type that the workspace has since removed.
  const names = [...new Set([...workTypes, selectedWorkType])].filter(Boolean);
  return (
    <SelectField
      {...props}
      form={form}
      name={name}
      label={t('time.fields.workType')}
      options={names.map((workType) => ({ value: workType, label: workType }))}
      onChange={setDefaultWorkType}
    />
  );
}
