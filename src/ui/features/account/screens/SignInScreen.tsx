import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { useSignInFlow } from '../hooks/useSignInFlow';

export function SignInScreen({ navigation }: StackRouteProps<'SignIn'>) {
  const { t } = useTranslation('account');
  const { stores } = useDataLayer();
  const showToast = useToast();
  const [emailText, setEmailText] = useState('');
  const { sentCode, error, isPending, requestCode, verifyCode, openEmailStep } =
    useSignInFlow(finishSignIn);

  function finishSignIn(email: string) {
    const hasOverflow = stores.session.getState().overflowTeamLinks.length > 0;
    if (hasOverflow && navigation.isFocused()) {
      navigation.replace('TeamChoice');
      return;
    }
    showToast({ message: t('signedIn', { email }) });
    // The navigator has already removed this screen if the account brought the first team.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <ScreenFrame>
      <StackHeader title={t('signIn')} />
      <ScrollBody>
        {sentCode ? (
          <CodeForm
            key={sentCode.resendAt}
            sentCode={sentCode}
            error={error}
            isPending={isPending}
            onSubmit={code => verifyCode(sentCode.email, code)}
            onResend={() => requestCode(sentCode.email)}
            onChangeEmail={openEmailStep}
          />
        ) : (
          <EmailForm
            text={emailText}
            error={error}
            isPending={isPending}
            onChangeText={setEmailText}
            onSubmit={requestCode}
          />
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
