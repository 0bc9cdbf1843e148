import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MessageView } from '@ui/shared/components/feedback/MessageView';

const GLYPHS = {
  notDrafted: 'clipboard-list-outline',
  noClaims: 'swap-horizontal',
  noOwnMoves: 'swap-horizontal',
} as const;

export function NoMovesMessage({ reason }: { reason: keyof typeof GLYPHS }) {
  const { t } = useTranslation('waivers');
  const navigation = useNavigation();

  return (
    <MessageView
      glyph={GLYPHS[reason]}
      title={t(`empty.${reason}.title`)}
      message={t(`empty.${reason}.message`)}
      action={{
        label: t('browse'),
        onPress: () => navigation.navigate('Tabs', { screen: 'FreeAgents' }),
      }}
    />
  );
}
