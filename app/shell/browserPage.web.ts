import { useEffect } from 'react';

export function useDocumentAttributes(locale: string, colorScheme: 'light' | 'dark'): void {
  useEffect(() => {
    document.documentElement.lang = locale;
    document.documentElement.style.colorScheme = colorScheme;
  }, [colorScheme, locale]);
}

/** Makes the browser ask before it reloads or closes the page. */
export function useUnloadWarning(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    function handleBeforeUnload(event: BeforeUnloadEvent): void {
      if (hasUnsavedChanges) {
        event.preventDefault();
      }
    }
    window.addEventListener('beforeunload', handleBeforeUnload);
    return () => window.removeEventListener('beforeunload', handleBeforeUnload);
  }, [hasUnsavedChanges]);
}
