import { extractInitials } from '@ui/shared/format/text';
import type { Tone } from '@ui/shared/theme/palette';
import { Tile } from '../display/Tile';
import { Typography } from '../display/Typography';

const AVATAR_TONES = ['primary', 'opponent', 'warning'] as const satisfies Tone[];

interface TeamAvatarProps {
  entryId: number;
  teamName: string;
  size?: number;
}

export function TeamAvatar({ entryId, teamName, size = 38 }: TeamAvatarProps) {
  const tone = AVATAR_TONES[entryId % AVATAR_TONES.length] ?? 'primary';

  return (
    <Tile tone={tone} size={size}>
      <Typography variant="labelSmall" color={tone} allowFontScaling={false}>
        {extractInitials(teamName)}
      </Typography>
    </Tile>
  );
}
