import type { ReactElement } from 'react';

import { isProviderError } from '@/api/providerError';
import { FailureBanner } from '@/components/ui/FailureBanner';
import type { ResourceState } from '@/hooks/resource';
import { useFailureCause } from '@/hooks/useFailureCause';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';

/** An unpublished issue is not a fault: the previous issue stays, and an empty section explains itself. */
function hasFault({ error }: ResourceState<unknown>): boolean {
  return error !== null && !isProviderError(error, 'noData');
}

export function WeatherBanner({ resources }: { resources: ResourceState<unknown>[] }): ReactElement {
  const messages = useMessages(weatherMessages);
  const failedResources = resources.filter(hasFault);
  const cause = useFailureCause(failedResources.map(({ error }) => error));
  const affectedResources = failedResources.length > 0 ? failedResources : resources;
  const hasSavedData = affectedResources.some(({ data }) => data !== undefined);
  return <FailureBanner cause={cause} consequence={hasSavedData ? messages.showingSaved : undefined} />;
}
