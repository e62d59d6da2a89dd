import type { HandlerTable } from '../types';

export const airKoreaHandlers: HandlerTable = {};

export const airKoreaReplayHandlers: HandlerTable = {};
