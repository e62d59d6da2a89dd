import { PTY_CODE, SKY_CODE } from './weather';

/** `precipitation` is a precipitation type that KMA has not documented. */
export type Condition = keyof typeof SKY_CODE | Exclude<keyof typeof PTY_CODE, 'none'> | 'precipitation';

interface ConditionCodes {
  skyCode: number | null;
  ptyCode: number | null;
}

function findCodeName<Name extends string>(codes: Record<Name, number>, code: number | null): Name | null {
  return (Object.keys(codes) as Name[]).find((name) => codes[name] === code) ?? null;
}

export function isPrecipitating({ ptyCode }: { ptyCode: number | null }): boolean {
  return ptyCode !== null && ptyCode > PTY_CODE.none;
}

/** Precipitation takes precedence over the sky. Returns null, never "clear", when neither is known. */
export function getCondition(codes: ConditionCodes): Condition | null {
  const ptyName = findCodeName(PTY_CODE, codes.ptyCode);
  if (ptyName !== null && ptyName !== 'none') return ptyName;
  return isPrecipitating(codes) ? 'precipitation' : findCodeName(SKY_CODE, codes.skyCode);
}
