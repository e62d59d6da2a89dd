import type { HandlerTable } from '../types';

export const warningHandlers: HandlerTable = {};

export const warningReplayHandlers: HandlerTable = {};
