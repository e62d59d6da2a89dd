import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { buildComposerUrl, truncateShareText } from '@/domain/shareText';
import type { ShareService } from '@/services/shareService';

import { useRuntime } from './runtime';

/** Resolves to false when the composer is not installed or does not open. */
async function openComposer(share: ShareService, text: string): Promise<boolean> {
  try {
    const url = buildComposerUrl(text);
    if (!(await share.canOpenUrl(url))) return false;
    await share.openUrl(url);
    return true;
  } catch {
    return false;
  }
}

async function postText(share: ShareService, draft: string): Promise<boolean> {
  const text = truncateShareText(draft);
  return (await openComposer(share, text)) || share.openShareSheet(text);
}

/** Hands a text to the tweet composer or the system share sheet. The result is false when the user cancels. */
export function usePostText(): UseMutationResult<boolean, Error, string> {
  const { services, queryClient } = useRuntime();
  return useMutation(
    // Sharing needs no connection, and the text is not kept after the sheet has closed.
    { mutationFn: (draft) => postText(services.share, draft), networkMode: 'always', gcTime: 0 },
    queryClient,
  );
}
