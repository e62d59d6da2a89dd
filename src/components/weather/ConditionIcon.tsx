import type { ReactElement } from 'react';

import { WeatherIcon, type WeatherIconName } from '@/components/ui/WeatherIcon';
import type { Condition } from '@/domain/condition';

const dayIcons: Record<Condition, WeatherIconName> = {
  clear: 'clearDay',
  mostlyCloudy: 'cloudyDay',
  overcast: 'overcast',
  rain: 'rain',
  rainAndSnow: 'sleet',
  snow: 'snow',
  shower: 'showerDay',
  raindrops: 'drizzle',
  raindropsAndFlurries: 'sleet',
  flurries: 'snow',
  precipitation: 'umbrella',
};

const nightIcons: Record<Condition, WeatherIconName> = {
  ...dayIcons,
  clear: 'clearNight',
  mostlyCloudy: 'cloudyNight',
  shower: 'showerNight',
};

interface ConditionIconProps {
  condition: Condition | null;
  size: number;
  isNight?: boolean;
}

export function ConditionIcon({ condition, size, isNight = false }: ConditionIconProps): ReactElement {
  return <WeatherIcon name={condition && (isNight ? nightIcons : dayIcons)[condition]} size={size} />;
}
