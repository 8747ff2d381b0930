const { fork } = require('node:child_process');

/** Jest's global setup: starts the one real server that all screen tests share. */
module.exports = async function startServer() {
  const serverProcess = fork(require.resolve('@paraph/dev/testing/screen-test-server'), {
    execArgv: ['--import', 'tsx'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.SCREEN_TEST_SERVER = await new Promise((resolve, reject) => {
    serverProcess.once('message', resolve);
    serverProcess.once('exit', (exitCode) => reject(new Error(`screen-test-server exited with code ${exitCode}`)));
  });
};
