import { create } from 'zustand';

export interface Notice {
  message: string;
  /** A problem stays until it is dismissed. */
  problem?: boolean;
  /** Stays too, without being a problem. */
  lasting?: boolean;
  action?: { label: string; run(): void };
}

/** The one passing message, shown above whichever screen is open. */
export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

export function showNotice(notice: Notice | null): void {
  useNotice.setState({ notice });
}
