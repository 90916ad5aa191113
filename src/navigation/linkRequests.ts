type LinkPathListener = (linkPath: string) => void;

const listeners = new Set<LinkPathListener>();

/** Opens the screen at `linkPath` as an incoming link would, for a notification's tap. */
export function openLinkPath(linkPath: string): void {
  listeners.forEach(listener => listener(linkPath));
}

export function subscribeToLinkPaths(listener: LinkPathListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
