import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { createSubmitHandler, FORM_ERROR_NAME } from '../../hooks/useSchemaForm';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';

/**
 * A form's main button, under its error and to the right of `accessory`. `hasFieldSummary` suits forms
 * whose fields can scroll out of view.
 */
export function SubmitButton({ form, onSubmit, label, accessory, hasFieldSummary = false, ...props }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const fieldSummary = hasFieldSummary && Object.keys(errors).length > 0 ? t('form.hasErrors') : null;
  const message = errors.root?.message ?? errors[FORM_ERROR_NAME]?.message ?? fieldSummary;
  return (
    <>
      {Boolean(message) && <Notice tone="red" message={message} />}
      <Row>
        {accessory}
        <Column grow>
          <Button
            {...props}
            label={label ?? t('common.save')}
            isLoading={isSubmitting}
            onPress={createSubmitHandler(form, onSubmit)}
          />
        </Column>
      </Row>
    </>
  );
}
