import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getClubKit } from '@ui/shared/theme/clubKits';
import { FIXED_COLORS } from '@ui/shared/theme/palette';

const OUTLINE_PATH =
  'M11.5 4 7.5 5.4 1 11l3.6 4.8L8 13.4V29h16V13.4l3.4 2.4L31 11l-6.5-5.6L20.5 4Q16 8.5 11.5 4z';
const BODY_PATH = 'M11.5 4 8 5.2V29h16V5.2L20.5 4Q16 8.5 11.5 4z';
const STRIPES_PATH = 'M11.3 4.6V29M16 6.3V29M20.7 4.6V29';
const COLLAR_PATH = 'M11.3 4.5Q16 9.2 20.7 4.5';

interface ClubShirtProps {
  clubShortName: string;
  size?: number;
}

export function ClubShirt({ clubShortName, size = 28 }: ClubShirtProps) {
  const kit = getClubKit(clubShortName);

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32" fill="none">
        <Path d={OUTLINE_PATH} fill={kit.sleeves} />
        <Path d={BODY_PATH} fill={kit.body} />
        {kit.stripes !== undefined && (
          <Path d={STRIPES_PATH} stroke={kit.stripes} strokeWidth={2.3} />
        )}
        <Path d={COLLAR_PATH} stroke={kit.collar} strokeWidth={1.3} />
        <Path
          d={OUTLINE_PATH}
          stroke={FIXED_COLORS.shirtOutline}
          strokeWidth={0.7}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
