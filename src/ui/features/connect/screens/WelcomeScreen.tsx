import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScreenFrame } from '@ui/shared/components/layout/ScreenFrame';
import { ScrollBody } from '@ui/shared/components/layout/ScrollBody';
import { useAccountEmail } from '@ui/shared/hooks/useAccountEmail';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import type { StackRouteProps } from '@ui/shared/navigation/routes';
import { SPACING } from '@ui/shared/theme/tokens';
import { BenefitList } from '../components/BenefitList';
import { InlinePrompt } from '../components/InlinePrompt';
import { SearchOfflineNotice } from '../components/SearchOfflineNotice';
import { TeamFinder } from '../components/TeamFinder';
import { WelcomeHeadline } from '../components/WelcomeHeadline';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';

/** The first screen. Connecting a team replaces it with the tabs. */
export function WelcomeScreen({ navigation }: StackRouteProps<'Welcome'>) {
  const { t } = useTranslation('connect');
  const { profile } = useDataLayer();
  const email = useAccountEmail();
  // On a small phone, the headline and the keyboard would leave no space for the results.
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <ScreenFrame>
      <ScrollBody contentContainerStyle={styles.content}>
        <SearchOfflineNotice />
        {!isKeyboardVisible && <WelcomeHeadline />}
        <TeamFinder
          introduction={t('introduction')}
          idleContent={<BenefitList />}
          onSelect={team => profile.connectTeam(team)}
        />
        <View style={styles.footer}>
          {email === undefined ? (
            <InlinePrompt
              text={t('signIn.question')}
              label={t('signIn.action')}
              onPress={() => navigation.navigate('SignIn')}
            />
          ) : (
            <InlinePrompt
              text={t('account.signedIn', { email })}
              label={t('account.action')}
              onPress={() => navigation.navigate('Account')}
            />
          )}
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm },
  footer: { marginTop: 'auto' },
});
