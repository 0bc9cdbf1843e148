import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '@ui/shared/components/controls/Touchable';
import { Glyph } from '@ui/shared/components/display/Glyph';
import { Typography } from '@ui/shared/components/display/Typography';
import { Inline } from '@ui/shared/components/layout/Inline';
import { GUTTER, HEADER_HEIGHT } from '@ui/shared/theme/tokens';

interface TeamSwitcherHeaderProps {
  teamName: string;
  leagueName: string;
  trailing: ReactNode;
  onPress: () => void;
}

export function TeamSwitcherHeader({
  teamName,
  leagueName,
  trailing,
  onPress,
}: TeamSwitcherHeaderProps) {
  const { t } = useTranslation('matchup');

  return (
    <Inline justify="space-between" style={styles.header}>
      <Touchable
        role="button"
        aria-label={t('switchTeam', { teamName, leagueName })}
        onPress={onPress}
        style={styles.switcher}
      >
        <Inline gap="xxs">
          <Typography variant="heading" numberOfLines={1}>
            {teamName}
          </Typography>
          <Glyph name="chevron-down" />
        </Inline>
        <Typography variant="caption" color="textSecondary" isCompact numberOfLines={1}>
          {leagueName}
        </Typography>
      </Touchable>
      {trailing}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: GUTTER },
  switcher: { flexShrink: 1, justifyContent: 'center' },
});
