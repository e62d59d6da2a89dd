import type { ReactElement } from 'react';

import { FailureBanner } from '@/components/ui/FailureBanner';
import type { AirReading } from '@/domain/air/readings';
import { useAirReadings } from '@/hooks/useAirReadings';
import { useFailureCause } from '@/hooks/useFailureCause';
import { useMessages } from '@/i18n/language';
import { airMessages } from '@/i18n/messages/air';

import { LoadFailure } from './LoadFailure';

/**
 * Renders `children` with the nationwide readings, which are undefined during the first load.
 * A failure adds the banner above cached readings, and otherwise replaces `children` with Retry.
 */
export function ReadingsGate({
  children,
}: {
  children: (readings: AirReading[] | undefined) => ReactElement;
}): ReactElement {
  const readings = useAirReadings();
  const failureCause = useFailureCause([readings.error]);
  const messages = useMessages(airMessages);
  if (!readings.data && readings.error)
    return <LoadFailure title={messages.unavailable} resource={readings} />;
  return (
    <>
      <FailureBanner cause={readings.data ? failureCause : null} consequence={messages.showingSaved} />
      {children(readings.data)}
    </>
  );
}
