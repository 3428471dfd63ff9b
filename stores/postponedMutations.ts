import { create } from 'zustand';

/** The rejected mutations whose sheet the user closed without deciding, by idempotency key. */
export const usePostponedMutations = create<{ keys: string[] }>(() => ({ keys: [] }));

export function postponeMutations(keys: string[]): void {
  usePostponedMutations.setState({ keys });
}

export function reviewPostponedMutations(): void {
  usePostponedMutations.setState({ keys: [] });
}
