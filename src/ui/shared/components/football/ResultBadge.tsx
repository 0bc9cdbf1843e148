import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '@ui/shared/theme/palette';
import { RADII } from '@ui/shared/theme/tokens';
import { usePalette } from '@ui/shared/theme/usePalette';
import { Typography } from '../display/Typography';

export const RESULT_TONES = { W: 'primary', D: 'neutral', L: 'danger' } satisfies Record<
  string,
  Tone
>;

export function ResultBadge({ result }: { result: keyof typeof RESULT_TONES }) {
  const { t } = useTranslation();
  const backgroundColor = usePalette()[RESULT_TONES[result]];

  return (
    <View
      accessible
      role="img"
      aria-label={t(`result.${result}`)}
      style={[styles.badge, { backgroundColor }]}
    >
      <Typography variant="badge" color="onPrimary" allowFontScaling={false}>
        {result}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.chip,
  },
});
