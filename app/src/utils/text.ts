/** Joins the non-empty parts of a caption: "Spring 2027 · 8 teams". */
export function joinCaption(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the initials of the first two words, or the first two letters of a single word. */
export function getInitials(name: string): string {
  const [firstWord = '?', secondWord] = name.replace(/['’]/g, '').match(/[\p{L}\p{N}]+/gu) ?? [];
  const letters = secondWord ? [[...firstWord][0], [...secondWord][0]] : [...firstWord].slice(0, 2);
  return letters.join('').toUpperCase();
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
