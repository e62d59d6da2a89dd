import type { HandlerTable } from '../types';

export const imageryHandlers: HandlerTable = {};

export const imageryReplayHandlers: HandlerTable = {};
