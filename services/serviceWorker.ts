/** A phone app carries its own files. The browser's implementation is in `serviceWorker.web.ts`. */
export function registerServiceWorker(): void {}
