/** Now, or just after the latest known time if this phone's clock is behind the one that set it. */
export function nowAfter(knownTimes: string[]): string {
  const soonest = knownTimes.reduce((time, known) => Math.max(time, Date.parse(known) + 1), 0);
  return new Date(Math.max(Date.now(), soonest)).toISOString();
}
