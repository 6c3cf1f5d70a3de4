const { fork } = require('node:child_process');

module.exports = async function startServer() {
  const child = fork(require.resolve('../server/child.ts'), { execArgv: ['--import', 'tsx'] });
  const { url, surroundingsUrl, settings } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start.')));
  });
  process.env.TEST_SERVER_URL = url;
  process.env.TEST_SURROUNDINGS_URL = surroundingsUrl;
  process.env.TEST_SERVER_SETTINGS = JSON.stringify(settings);
  globalThis.testServer = child;
};
