import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Typography } from '@ui/shared/components/display/Typography';
import { ConfirmationButtons } from '@ui/shared/components/feedback/ConfirmationButtons';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { Sheet } from '@ui/shared/components/layout/Sheet';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { AccountErrorNotice } from '../components/AccountErrorNotice';

export function AccountDeletionSheet({ navigation }: StackRouteProps<'AccountDeletion'>) {
  const { t } = useTranslation('account');
  const showToast = useToast();
  const deletion = useMutation({
    mutationFn: useDataLayer().account.deleteAccount,
    onSuccess: () => showToast({ message: t('deletion.done') }),
  });

  function closeSheet() {
    navigation.goBack();
  }

  return (
    <Sheet title={t('deletion.title')}>
      <Typography color="textSecondary">{t('deletion.message')}</Typography>
      {deletion.error && <AccountErrorNotice error={deletion.error} />}
      <ConfirmationButtons
        confirm={{
          label: t('deletion.confirm'),
          isBusy: deletion.isPending,
          onPress: () => deletion.mutate(undefined, { onSuccess: closeSheet }),
        }}
        cancel={{ label: t('deletion.cancel'), onPress: closeSheet }}
      />
    </Sheet>
  );
}
