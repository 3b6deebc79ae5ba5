import type { ReactElement } from 'react';
import { create } from 'zustand';

const usePresentedSheet = create<{ sheet: ReactElement | null }>(() => ({ sheet: null }));

/** Shows a sheet from outside React, as a provider's SDK would, and resolves to the value passed to `close`. */
export function presentSheet<Result>(
  renderSheet: (close: (result: Result) => void) => ReactElement,
): Promise<Result> {
  return new Promise((resolve) => {
    const sheet = renderSheet((result) => {
      usePresentedSheet.setState({ sheet: null });
      resolve(result);
    });
    usePresentedSheet.setState({ sheet });
  });
}

export function SheetHost(): ReactElement | null {
  return usePresentedSheet((state) => state.sheet);
}
