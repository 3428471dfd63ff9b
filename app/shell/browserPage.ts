// A phone has no page. The browser's implementation is in `browserPage.web.ts`.

export function useDocumentAttributes(_locale: string, _colorScheme: 'light' | 'dark'): void {}

export function useUnloadWarning(_hasUnsavedChanges: boolean): void {}
