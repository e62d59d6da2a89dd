import * as v from 'valibot';

/** The result of `Date.toISOString`. */
export const instantSchema = v.pipe(v.string(), v.isoTimestamp());

/** A KST date as `YYYY-MM-DD`. */
export const dateSchema = v.pipe(v.string(), v.isoDate());
