import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/theme';
import type { Colors } from '@/theme/tokens';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}
