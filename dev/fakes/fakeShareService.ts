import type { ShareService } from '@/services/shareService';

export interface FakeShareService extends ShareService {
  isComposerInstalled: boolean;
  openedUrls: string[];
  sharedTexts: string[];
}

export function createFakeShareService(): FakeShareService {
  const service: FakeShareService = {
    isComposerInstalled: true,
    openedUrls: [],
    sharedTexts: [],
    canOpenUrl: async () => service.isComposerInstalled,
    async openUrl(url) {
      service.openedUrls.push(url);
    },
    async openShareSheet(text) {
      service.sharedTexts.push(text);
      return true;
    },
  };
  return service;
}
