import type { ReactElement } from 'react';

import { useMessages } from '@/i18n/language';
import { commonMessages } from '@/i18n/messages/common';

import { Text } from './Text';

/** The attribution that the agencies' licences require beside their data. Its Korean wording is fixed. */
export function Credit({ agency }: { agency: 'kma' | 'airKorea' }): ReactElement {
  return (
    <Text variant="caption" color="secondaryText" align="center">
      {useMessages(commonMessages).credits[agency]}
    </Text>
  );
}
