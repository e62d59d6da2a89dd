import { ProviderError } from '@/api/providerError';
import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

import { useIsOnline } from './appState';

/** Returns a sentence for the missing connection or for the first of `errors`, or null when nothing is wrong. */
export function useFailureCause(errors: (Error | null)[]): string | null {
  const { failureCauses } = useMessages(commonMessages);
  if (!useIsOnline()) return failureCauses.network;
  const error = errors.find((candidate) => candidate !== null);
  if (!error) return null;
  return failureCauses[error instanceof ProviderError ? error.kind : 'unavailable'];
}
