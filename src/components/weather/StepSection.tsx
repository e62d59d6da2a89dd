import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Placeholder } from '@/components/ui/Placeholder';
import { SectionFailure } from '@/components/ui/SectionFailure';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { StaleContent } from '@/components/ui/StaleContent';
import type { Area } from '@/domain/area';
import type { Timeline } from '@/hooks/useTimeline';
import { useUpdatedNote } from '@/hooks/useUpdatedNote';
import { useMessages } from '@/i18n/language';
import { weatherMessages } from '@/i18n/messages/weather';

import { StepStrip } from './StepStrip';

const STRIP_HEIGHT = 176;

interface StepSectionProps {
  area: Area;
  timeline: Timeline;
  onRetry: () => void;
}

export function StepSection({ area, timeline, onRetry }: StepSectionProps): ReactElement {
  const messages = useMessages(weatherMessages);
  const { slots, isStale, shortForecast } = timeline;
  const note = useUpdatedNote(isStale ? shortForecast.data?.issuedAt : undefined);
  const hasSteps = !!shortForecast.data && slots.length > 0;
  const isLoading = !hasSteps && !shortForecast.error;
  return (
    <View>
      <StaleContent isStale={isStale}>
        <SectionTitle title={messages.stepsTitle} note={note} />
        {hasSteps && <StepStrip area={area} slots={slots} />}
      </StaleContent>
      {isLoading && <Placeholder width="100%" height={STRIP_HEIGHT} />}
      {!hasSteps && !isLoading && <SectionFailure message={messages.hoursUnavailable} onRetry={onRetry} />}
    </View>
  );
}
