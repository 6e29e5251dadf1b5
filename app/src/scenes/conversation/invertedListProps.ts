/** Anchors a list at its bottom edge, where its first item is drawn. */
export const invertedListProps = {inverted: true};
