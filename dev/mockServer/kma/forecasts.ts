import type { HandlerTable } from '../types';

export const forecastHandlers: HandlerTable = {};

export const forecastReplayHandlers: HandlerTable = {};
