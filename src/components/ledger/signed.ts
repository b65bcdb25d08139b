/** Writes a change with its sign. A plus takes the place that a minus has in the reader's language. */
export function signed(
  change: number,
  write: (figure: number) => string,
): string {
  return change > 0 ? write(-change).replace('−', '+') : write(change);
}
