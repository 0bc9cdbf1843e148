import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DARK_PALETTE } from '@ui/shared/theme/palette';

export function Logo({ size = 56 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 56 56">
      <Rect width={56} height={56} rx={14} fill={DARK_PALETTE.primary} />
      <Path
        d="M17 14h10a14 14 0 0 1 0 28H17z"
        fill="none"
        stroke={DARK_PALETTE.onPrimary}
        strokeWidth={5}
        strokeLinejoin="round"
      />
      <Circle cx={27.5} cy={28} r={3.8} fill={DARK_PALETTE.text} />
    </Svg>
  );
}
