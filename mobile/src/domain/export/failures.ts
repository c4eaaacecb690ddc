export const DISK_FULL = 'There is not enough space on this device. Free some up, then try again.';

/** A system's error message in her words. */
export function explainFailure(reason: string): string {
  return /ENOSPC|no space|enough space|out of space|quota/i.test(reason)
    ? DISK_FULL
    : `That didn’t work, and nothing was shared. Please try again. (${reason})`;
}
