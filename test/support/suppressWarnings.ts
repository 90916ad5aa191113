import {onTestFinished, vi} from 'vitest';

export function suppressWarnings() {
  const warningSpy = vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => warningSpy.mockRestore());
}
