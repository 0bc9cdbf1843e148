import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { MAX_TEAM_COUNT } from '@domain/limits';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { Notice } from '@ui/shared/components/feedback/Notice';
import { ListCard } from '@ui/shared/components/layout/Card';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { TitledSection } from '@ui/shared/components/layout/TitledSection';
import { useAccountEmail } from '@ui/shared/hooks/useAccountEmail';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { SignedInCard } from './SignedInCard';

export function AccountSection() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const email = useAccountEmail();
  const hasOverflow = useStore(
    useDataLayer().stores.session,
    state => state.overflowTeamLinks.length > 0,
  );

  return (
    <TitledSection title={t('title')}>
      {hasOverflow && (
        <Notice
          glyph="account-multiple-outline"
          tone="info"
          title={t('teamChoice.reminderTitle')}
          message={t('teamChoice.reminderMessage', { maxCount: MAX_TEAM_COUNT })}
          action={{
            label: t('teamChoice.title'),
            onPress: () => navigation.navigate('TeamChoice'),
          }}
        />
      )}
      {email === undefined ? (
        <ListCard>
          <ListRow
            title={t('signIn')}
            subtitle={t('signInSubtitle')}
            aria-label={t('signIn')}
            accessibilityHint={t('signInSubtitle')}
            leading={<GlyphTile name="cloud-sync-outline" />}
            trailing={<Glyph name="chevron-right" />}
            onPress={() => navigation.navigate('SignIn')}
          />
        </ListCard>
      ) : (
        <SignedInCard email={email} />
      )}
    </TitledSection>
  );
}
