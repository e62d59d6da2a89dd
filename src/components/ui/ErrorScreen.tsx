import type { ReactElement } from 'react';

import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import { Screen } from './Screen';
import { STATUS_ICON_SIZE, StatusMessage } from './StatusMessage';

export function ErrorScreen(props: { title: string; hint?: string; action?: ButtonProps }): ReactElement {
  return (
    <Screen>
      <StatusMessage icon={<Icon name="error-outline" size={STATUS_ICON_SIZE} />} {...props} />
    </Screen>
  );
}
