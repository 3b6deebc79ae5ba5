import { create } from 'zustand';

/** The path of a link that was opened before the signed-in user's screens were mounted. */
export const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));

export function setPendingLink(path: string | null): void {
  usePendingLink.setState({ path });
}
