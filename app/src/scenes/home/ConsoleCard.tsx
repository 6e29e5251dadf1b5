export function ConsoleCard() {
  return null;
}
