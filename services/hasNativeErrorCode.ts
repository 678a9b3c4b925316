/** Returns whether `error` is a native module's rejection with one of `codes`. */
export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return codes.some((code) => code === (error as { code?: unknown } | null)?.code);
}
