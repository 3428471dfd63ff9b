// The app rejects these values at start-up too, but only a user would see that error.

const environment: Record<string, string | undefined> = process.env;

for (const variableName of ['API_URL', 'APP_URL']) {
  const value = environment[variableName];
  if (!value?.startsWith('https://')) {
    console.error(`${variableName} must be set to an https:// URL, received ${JSON.stringify(value)}`);
    process.exitCode = 1;
  }
}
