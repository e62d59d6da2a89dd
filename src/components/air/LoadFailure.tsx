import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { STATUS_ICON_SIZE, StatusMessage } from '@/components/ui/StatusMessage';
import type { ResourceState } from '@/hooks/resource';
import { useFailureCause } from '@/hooks/useFailureCause';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

/** Fills the screen when `resource` failed and has no cache. */
export function LoadFailure({
  title,
  resource,
}: {
  title: string;
  resource: ResourceState<unknown>;
}): ReactElement {
  return (
    <StatusMessage
      icon={<Icon name="cloud-off" size={STATUS_ICON_SIZE} />}
      title={title}
      hint={useFailureCause([resource.error]) ?? undefined}
      action={{ label: useMessages(commonMessages).retry, onPress: resource.refetch }}
    />
  );
}
