import type { Shot } from './shot';

export const weatherShots: Shot[] = [{ name: 'empty', params: { location: 'denied' } }];
