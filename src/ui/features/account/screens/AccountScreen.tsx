import { useTranslation } from 'react-i18next';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { AccountSection } from '../components/AccountSection';
import { FormIntroduction } from '../components/FormIntroduction';

/** Keeps sign-out and deletion reachable while no team is connected and the tabs are hidden. */
export function AccountScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'withoutTeams' });

  return (
    <ScreenFrame>
      <StackHeader />
      <ScrollBody>
        <FormIntroduction glyph="account-check-outline" title={t('title')} message={t('message')} />
        <AccountSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
