/** Returns `m:ss`, or `h:mm:ss` from one hour on. */
export function formatClock(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Fills a clock from the right, because a number pad has no colon: `130` becomes `1:30`. */
export function maskClockText(text: string): string {
  const digits = text.replace(/\D/g, '').replace(/^0+/, '').slice(0, 6);
  return digits && digits.padStart(3, '0').replace(/\B(?=(\d{2})+$)/g, ':');
}

/** Returns the seconds in a clock text, or null when it is empty. */
export function parseClock(text: string): number | null {
  if (text === '') return null;
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
