export const DISK_FULL = 'There is not enough space on this device. Free some up, then try again.';
export const TOO_LARGE = 'That would be over 500 MB. Narrow the date range, and export it in parts.';

/** A system's error message in her words. */
export function explainFailure(reason: string): string {
  if (/ENOSPC|no space|enough space|out of space|quota/i.test(reason)) return DISK_FULL;
  return reason === TOO_LARGE
    ? reason
    : `That didn’t work, and nothing was shared. Please try again. (${reason})`;
}
