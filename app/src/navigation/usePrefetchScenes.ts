/** A phone bundle already contains every scene. */
export function usePrefetchScenes(): void {}
