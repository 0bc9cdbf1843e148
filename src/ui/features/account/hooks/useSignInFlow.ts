import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { SECOND_MS } from '@ui/shared/format/dates';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';

const RATE_LIMIT_COOLDOWN_SECONDS = 60;

export interface SentCode {
  email: string;
  /** Epoch milliseconds. */
  resendAt: number;
}

export function useSignInFlow(onSignedIn: (email: string) => void) {
  const { account, services } = useDataLayer();
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  function openCodeStep(email: string, resendAfterSeconds: number) {
    setSentCode({ email, resendAt: services.getCurrentTime() + resendAfterSeconds * SECOND_MS });
  }

  const codeRequest = useMutation({
    mutationFn: account.requestCode,
    onSuccess: (receipt, email) => openCodeStep(email, receipt.resendAfterSeconds),
    onError: (error, email) => {
      // The limit means that a code was sent recently, and that code is still valid.
      if (error.code === 'rateLimited') {
        openCodeStep(email, RATE_LIMIT_COOLDOWN_SECONDS);
      }
    },
  });
  const verification = useMutation({
    mutationFn: account.verifyCode,
    onSuccess: (_result, { email }) => onSignedIn(email),
  });

  function clearErrors() {
    codeRequest.reset();
    verification.reset();
  }

  return {
    sentCode,
    error: codeRequest.error ?? verification.error,
    isPending: codeRequest.isPending || verification.isPending,
    requestCode: (email: string) => {
      clearErrors();
      codeRequest.mutate(email);
    },
    verifyCode: (email: string, code: string) => {
      clearErrors();
      verification.mutate({ email, code });
    },
    openEmailStep: () => {
      clearErrors();
      setSentCode(null);
    },
  };
}
