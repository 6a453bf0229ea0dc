import { emailSchema } from '@rovedesk/backend/domain/schemas.js';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Button, Column, SubmitButton, Text, TextField } from '../../components';
import { createSubmitHandler, useSchemaForm } from '../../hooks/useSchemaForm';
import { useSignIn } from '../../hooks/useSignIn';

/** Asks for whichever is unknown: the link that was mailed to `email`, or the address of `openedLink`. */
export function EmailLinkForm({ email, openedLink, onBack }) {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const schema = z.object({
    email: emailSchema,
    link: z.string().trim().refine(signIn.isUnusedLink, t('signIn.linkInvalid')),
  });
  const form = useSchemaForm(schema, { email: email ?? '', link: openedLink ?? '' });

  const submitLink = (values) => signIn.signInWithLink(values.email, values.link);

  const submitWithSavedEmail = useEffectEvent(async () => {
    const savedEmail = await signIn.getLinkEmail();
    if (!savedEmail) return;
    form.setValue('email', savedEmail);
    await createSubmitHandler(form, submitLink)();
  });

  useEffect(() => {
    if (openedLink) submitWithSavedEmail();
  }, [openedLink]);

  return (
    <>
      <Column gap={4}>
        <Text variant="heading">{t(openedLink ? 'signIn.confirmTitle' : 'signIn.linkSentTitle')}</Text>
        <Text color="textSecondary">
          {t(openedLink ? 'signIn.confirmMessage' : 'signIn.linkSentMessage', { email })}
        </Text>
      </Column>
      {openedLink ? (
        <TextField form={form} name="email" type="email" label={t('signIn.email')} autoComplete="email" />
      ) : (
        <TextField form={form} name="link" type="url" label={t('signIn.pasteLink')} />
      )}
      <Column gap={8}>
        <SubmitButton form={form} label={t('signIn.submit')} onSubmit={submitLink} />
        <Button variant="text" label={t('signIn.usePassword')} onPress={onBack} />
      </Column>
    </>
  );
}
