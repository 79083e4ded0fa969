import {fork} from 'node:child_process';
import path from 'node:path';

/**
 * Serves the preview for the emulators at portOffset: with live reload if isDevelopment, otherwise
 * as one bundle, which loads faster. Vite gets its own process because it cannot load inside Jest
 * and exits its process on SIGTERM.
 */
export function startPreviewServer({portOffset, isDevelopment}) {
  const serverProcess = fork(path.join(__dirname, 'previewServerProcess.js'), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      NODE_ENV: isDevelopment ? 'development' : 'production',
    },
  });
  serverProcess.send({portOffset, isDevelopment});

  return new Promise((resolve, reject) => {
    serverProcess.once('message', url =>
      resolve({url, stop: () => serverProcess.kill()}),
    );
    serverProcess.once('exit', exitCode =>
      reject(new Error(`The preview server exited with code ${exitCode}`)),
    );
  });
}
