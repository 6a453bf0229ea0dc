import { emailSchema } from '@rovedesk/backend/domain/schemas.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Column, Notice, SubmitButton, TextField } from '../../components';
import { createSubmitHandler, useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignIn } from '../../hooks/useSignIn';
import { getErrorMessage } from '../../utils/errorMessage';

export function PasswordForm({ onLinkSent }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const schema = z.object({ email: emailSchema, password: z.string().min(1, t('signIn.passwordRequired')) });
  const form = useSchemaForm(schema, { email: '', password: '' });
  const [pendingMail, setPendingMail] = useState(null);
  const [resetEmail, setResetEmail] = useState(null);

  const submitPassword = ({ email, password }) => signIn.signInWithPassword(email, password);

  // Requesting a mail needs the address only, so the password is not validated.
  async function requestMail(mailType, sendMail, onSent) {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = emailSchema.parse(form.getValues('email'));
    setPendingMail(mailType);
    try {
      await sendMail(email);
      onSent(email);
    } catch (error) {
      form.setError('root', { message: getErrorMessage(error) });
    } finally {
      setPendingMail(null);
    }
  }

  return (
    <>
      <TextField
        form={form}
        name="email"
        type="email"
        label={t('signIn.email')}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <TextField
        form={form}
        name="password"
        type="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={createSubmitHandler(form, submitPassword)}
      />
      {resetEmail && <Notice tone="green" message={t('signIn.resetSent', { email: resetEmail })} />}
      <Column gap={8}>
        <SubmitButton form={form} label={t('signIn.submit')} onSubmit={submitPassword} />
        <Button
          variant="secondary"
          icon="mail-outline"
          label={t('signIn.sendLink')}
          isLoading={pendingMail === 'link'}
          onPress={() => requestMail('link', signIn.sendLink, onLinkSent)}
        />
        <Button
          variant="text"
          label={t('signIn.forgotPassword')}
          isLoading={pendingMail === 'reset'}
          onPress={() => requestMail('reset', signIn.sendPasswordReset, setResetEmail)}
        />
      </Column>
    </>
  );
}
