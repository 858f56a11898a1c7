/** Cut between whole letters, with an ellipsis if anything is left out. */
export function shorten(text: string, most: number): string {
  const letters = [...text.slice(0, 2 * most + 1)];
  return letters.length > most ? `${letters.slice(0, most).join('')}…` : text;
}
