import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { LOGO } from '@/constants/logo';

import { useColors } from '../theme/theme';

const { side, cornerRadius, edges, centerLine } = LOGO;

export function Logo({ size }: { size: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} rx={cornerRadius} fill={colors.fill} />
      <G fill="none" strokeLinecap="round">
        <Path d={edges.path} stroke={colors.onFill} strokeWidth={edges.width} />
        <Path
          d={centerLine.path}
          stroke={colors.plate}
          strokeWidth={centerLine.width}
          strokeDasharray={centerLine.dashes}
        />
      </G>
    </Svg>
  );
}
