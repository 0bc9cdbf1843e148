import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '@ui/shared/components/controls/Button';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { StackHeader } from '@ui/shared/components/layout/StackHeader';
import { AccountSection } from '../components/AccountSection';
import { FormIntroduction } from '../components/FormIntroduction';

/** Keeps sign-out and deletion reachable while no team is connected and the tabs are hidden. */
export function AccountScreen() {
  const { t } = useTranslation('account', { keyPrefix: 'withoutTeams' });
  const navigation = useNavigation();

  return (
    <ScreenFrame>
      <StackHeader />
      <ScrollBody>
        <FormIntroduction glyph="account-check-outline" title={t('title')} message={t('message')} />
        <Button label={t('connect')} onPress={() => navigation.goBack()} />
        <AccountSection />
      </ScrollBody>
    </ScreenFrame>
  );
}
