import {createViteConfig} from './createViteConfig';

async function startServer(options) {
  const {build, createServer, preview} = await import('vite');
  const config = await createViteConfig(options);
  if (options.isDevelopment) {
    const server = await createServer(config);
    return server.listen();
  }
  await build(config);
  return preview(config);
}

process.once('disconnect', () => process.exit());
process.once('message', async options => {
  const server = await startServer(options);
  process.send(server.resolvedUrls.local[0]);
});
