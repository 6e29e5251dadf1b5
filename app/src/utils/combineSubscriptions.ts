/** Returns one function that calls each of `unsubscribers`. */
export function combineSubscriptions(...unsubscribers: (() => void)[]): () => void {
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
