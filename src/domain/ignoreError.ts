/** A rejection handler for a failure that needs no handling. The caller's comment says why. */
export function ignoreError(): void {}
