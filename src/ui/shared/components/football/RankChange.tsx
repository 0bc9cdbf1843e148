import type { Standing } from '@data/api/types';
import { getRankGain } from '@ui/shared/format/standings';
import { Glyph } from '../display/Glyph';
import { Typography } from '../display/Typography';
import { Inline } from '../layout/Inline';

/** Renders nothing when the rank is unchanged. */
export function RankChange({ standing }: { standing: Standing }) {
  const gain = getRankGain(standing);
  if (gain === 0) {
    return null;
  }
  const color = gain > 0 ? 'primary' : 'danger';

  return (
    <Inline gap="xxs">
      <Glyph name={gain > 0 ? 'triangle' : 'triangle-down'} size={10} color={color} />
      <Typography variant="chip" color={color}>
        {Math.abs(gain)}
      </Typography>
    </Inline>
  );
}
