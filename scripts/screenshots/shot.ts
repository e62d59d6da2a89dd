import type { Page } from 'playwright-core';

import type { Language } from '@/i18n/language';

import type { PreviewOptions } from '../preview';

export interface ShotContext {
  page: Page;
  language: Language;
  /** Resolves when no request to the stand-in server is in flight. */
  waitForRequests(): Promise<void>;
  /** Loads the app again with the same storage. `options` replace the shot's path and params. */
  relaunch(options: PreviewOptions): Promise<void>;
}

/** One screen in one state. It is captured in both themes and both languages, at two widths. */
export interface Shot extends Pick<PreviewOptions, 'path' | 'params' | 'areaCodes' | 'settings'> {
  name: string;
  /** Captures without waiting for the requests, to show a first load. */
  isLoading?: boolean;
  /** Brings the opened screen into the state. */
  prepare?(context: ShotContext): Promise<void>;
}
