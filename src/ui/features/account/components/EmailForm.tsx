import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RequestError } from '@data/api/requestError';
import { parseEmail } from '@domain/signInInput';
import { Button } from '@ui/shared/components/controls/Button';
import { TextField } from '@ui/shared/components/controls/TextField';
import { AccountErrorNotice } from './AccountErrorNotice';
import { FormIntroduction } from './FormIntroduction';

interface EmailFormProps {
  text: string;
  error: RequestError | null;
  isPending: boolean;
  onChangeText: (text: string) => void;
  onSubmit: (email: string) => void;
}

export function EmailForm({ text, error, isPending, onChangeText, onSubmit }: EmailFormProps) {
  const { t } = useTranslation('account');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const email = parseEmail(text);

  function submitEmail() {
    setWasSubmitted(true);
    if (email !== null && !isPending) {
      onSubmit(email);
    }
  }

  return (
    <>
      <FormIntroduction
        glyph="cloud-sync-outline"
        title={t('email.title')}
        message={t('email.message')}
      />
      <TextField
        autoFocus
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        value={text}
        errorMessage={wasSubmitted && email === null ? t('email.invalid') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onChangeText}
        onSubmitEditing={submitEmail}
      />
      {error && <AccountErrorNotice error={error} />}
      <Button label={t('email.submit')} isBusy={isPending} onPress={submitEmail} />
    </>
  );
}
