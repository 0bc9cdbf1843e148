import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@ui/shared/components/controls/Button';
import { GlyphTile } from '@ui/shared/components/display/Tile';
import { useToast } from '@ui/shared/components/feedback/Toast';
import { ListCard } from '@ui/shared/components/layout/Card';
import { Inline } from '@ui/shared/components/layout/Inline';
import { ListRow } from '@ui/shared/components/layout/ListRow';
import { useDataLayer } from '@ui/shared/hooks/useDataLayer';
import { SPACING } from '@ui/shared/theme/tokens';

export function SignedInCard({ email }: { email: string }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const showToast = useToast();
  const { profile } = useDataLayer();

  function signOut() {
    profile.signOut();
    showToast({ message: t('signedOut') });
  }

  return (
    <ListCard>
      <ListRow
        title={email}
        subtitle={t('signedInSubtitle')}
        leading={<GlyphTile name="cloud-check-outline" />}
      />
      <Inline style={styles.actions}>
        <Button variant="secondary" label={t('signOut')} onPress={signOut} style={styles.action} />
        <Button
          variant="danger"
          label={t('deletion.action')}
          onPress={() => navigation.navigate('AccountDeletion')}
          style={styles.action}
        />
      </Inline>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: 'wrap', padding: SPACING.md },
  action: { flexGrow: 1 },
});
