// The app's tests start the server in this process, away from React Native's globals.
import { startTestServer } from './test-server.ts';

const server = await startTestServer();
process.once('disconnect', server.stop);
process.send?.({
  url: server.url,
  surroundingsUrl: server.surroundingsUrl,
  settings: server.parts.settings,
});
