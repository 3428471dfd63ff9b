/** Lets the web app open offline. The worker caches the app's files and never an API response. */
export function registerServiceWorker(): void {
  if ('serviceWorker' in navigator) {
    window.addEventListener('load', () => void navigator.serviceWorker.register('/service-worker.js'));
  }
}
