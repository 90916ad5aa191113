/** How long a code must be out of view before it counts again. Covers frames lost to blur and refocusing. */
export const CODE_ABSENCE_MS = 2000;

/** Reduces the camera's decodes, one per frame, to one for each time that a code is presented. */
export class RepeatedCodeFilter {
  private readonly lastSeenTimes = new Map<string, number>();

  acceptCode(text: string, currentTimeMs: number): boolean {
    this.lastSeenTimes.forEach((lastSeenMs, seenText) => {
      if (Math.abs(currentTimeMs - lastSeenMs) >= CODE_ABSENCE_MS) {
        this.lastSeenTimes.delete(seenText);
      }
    });
    const isNewCode = !this.lastSeenTimes.has(text);
    this.lastSeenTimes.set(text, currentTimeMs);
    return isNewCode;
  }
}
