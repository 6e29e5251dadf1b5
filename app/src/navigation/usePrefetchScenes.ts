/** A phone bundle already contains every scene. */
export function usePrefetchScenes(_initialRouteName: string | undefined): void {}
