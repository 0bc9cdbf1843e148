/** The feed writes scheduled instants without fractional seconds. */
export function formatInstant(time: number): string {
  return new Date(time).toISOString().replace('.000Z', 'Z');
}
