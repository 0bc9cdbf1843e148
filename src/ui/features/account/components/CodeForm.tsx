import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RequestError } from '@data/api/requestError';
import { SIGN_IN_CODE_LENGTH, extractCodeDigits } from '@domain/signInInput';
import { Button } from '@ui/shared/components/controls/Button';
import type { SentCode } from '../hooks/useSignInFlow';
import { AccountErrorNotice } from './AccountErrorNotice';
import { CodeField } from './CodeField';
import { FormIntroduction } from './FormIntroduction';
import { ResendControl } from './ResendControl';

interface CodeFormProps {
  sentCode: SentCode;
  error: RequestError | null;
  isPending: boolean;
  onSubmit: (code: string) => void;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  sentCode,
  error,
  isPending,
  onSubmit,
  onResend,
  onChangeEmail,
}: CodeFormProps) {
  const { t } = useTranslation('account');
  const [code, setCode] = useState('');
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;
  const isCodeRejected = error?.code === 'codeNotValid';
  const hasRejectedCode = isCodeRejected && isComplete;

  function changeCode(text: string) {
    // Input that follows a rejected code replaces it.
    const isNewAttempt = hasRejectedCode && text.startsWith(code);
    const digits = extractCodeDigits(isNewAttempt ? text.slice(code.length) : text);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) {
      onSubmit(digits);
    }
  }

  return (
    <>
      <FormIntroduction
        glyph="email-check-outline"
        title={t('code.title')}
        message={t('code.message', { email: sentCode.email })}
      />
      <CodeField
        label={t('code.label')}
        value={code}
        errorMessage={hasRejectedCode ? t('code.invalid') : undefined}
        onChangeText={changeCode}
      />
      {error && !isCodeRejected && <AccountErrorNotice error={error} />}
      <Button
        label={t('code.submit')}
        isBusy={isPending}
        disabled={!isComplete}
        onPress={() => onSubmit(code)}
      />
      <View>
        <ResendControl resendAt={sentCode.resendAt} onResend={onResend} />
        <Button variant="link" label={t('code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
