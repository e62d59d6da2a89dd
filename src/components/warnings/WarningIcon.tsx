import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import type { WarningLevel } from '@/domain/warnings/warningStatus';

function isAboveAdvisory(level: WarningLevel | null): boolean {
  return level === 'warning' || level === 'emergency';
}

export function getLevelColor(level: WarningLevel | null): 'unhealthy' | 'veryUnhealthy' {
  return isAboveAdvisory(level) ? 'veryUnhealthy' : 'unhealthy';
}

/** An outlined triangle for an advisory and a filled one above it, so that the levels differ without colour. */
export function WarningIcon({ level, size }: { level: WarningLevel | null; size: number }): ReactElement {
  return (
    <Icon
      name={isAboveAdvisory(level) ? 'warning' : 'warning-amber'}
      size={size}
      color={getLevelColor(level)}
    />
  );
}
