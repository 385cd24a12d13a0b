import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '../theme/theme';

export function TruckDrawing(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={76} height={52} viewBox="0 0 76 52">
      <G
        fill={colors.surface}
        stroke={colors.brand}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M9 4h34a3 3 0 0 1 3 3v28H6V7a3 3 0 0 1 3-3Z" />
        <Path d="M46 13h14l10 12v10H46Z" />
        <Path d="M54 13h6l10 12H54Z" fill={colors.chip} />
        <Circle cx={19} cy={37} r={5.5} />
        <Circle cx={57} cy={37} r={5.5} />
        <Path d="M6 49h64" stroke={colors.progress} strokeDasharray="10 8" />
      </G>
    </Svg>
  );
}
