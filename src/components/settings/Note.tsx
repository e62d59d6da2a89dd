import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';

/** A grey sentence that explains the control or section above it. */
export function Note({ children }: { children: string }): ReactElement {
  return (
    <Text variant="secondary" color="secondaryText">
      {children}
    </Text>
  );
}
