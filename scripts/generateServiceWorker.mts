import { generateSW } from 'workbox-build';

const [outputDirectory = 'dist'] = process.argv.slice(2);

const { count, warnings } = await generateSW({
  globDirectory: outputDirectory,
  globPatterns: ['index.html', 'manifest.json', '*.{ico,png}', '_expo/static/js/web/*.js', 'assets/**/*.{png,ttf}'],
  // Expo exports fonts under assets/node_modules/, which the default would skip.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/\.well-known\//],
  swDest: `${outputDirectory}/service-worker.js`,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  skipWaiting: true,
  clientsClaim: true,
  cleanupOutdatedCaches: true,
});
if (warnings.length > 0) {
  throw new Error(warnings.join('\n'));
}
console.log(`The service worker caches ${count} files.`);
