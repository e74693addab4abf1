/** "Alpha › Bravo" */
export function formatRoute(fromJunction: string, toJunction: string): string {
  return `${fromJunction} › ${toJunction}`;
}
