/** The dev API listens one port above the app, so that one export serves any pair of test ports. */
export function getApiPort(appPort: number): number {
  return appPort + 1;
}
