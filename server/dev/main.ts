import { DEV_CONFIG } from './devConfig.ts';
import { startDevServer } from './devServer.ts';
import { startDemoNextcloud } from './nextcloud/demoNextcloud.ts';
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/demoClass.ts';

const { credentials: nextcloud } = await startDemoNextcloud();
// Listens on every interface, so that a phone on the same network reaches the API.
const server = await startDevServer({ HOST: '0.0.0.0' });
await server.startBackgroundWork();

console.log(`\nApp: ${DEV_CONFIG.APP_URL}\nAPI: ${DEV_CONFIG.API_URL}\n\nDemo logins (password ${DEMO_PASSWORD}):`);
for (const [role, { email }] of Object.entries(DEMO_LOGINS)) {
  console.log(`  ${role.padEnd(7)} ${email}`);
}
console.log(`\nFake Nextcloud: ${nextcloud.serverUrl} (${nextcloud.username}, ${nextcloud.appPassword})`);
// Tells the parent process of `npm run dev` to start Expo.
process.send?.('ready');
