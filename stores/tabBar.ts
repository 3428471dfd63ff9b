import { create } from 'zustand';

/** Tells the toast, which renders outside the navigator, how much room the controls at the bottom take. */
export const useTabBarStore = create(() => ({ isVisible: false }));
