import { build, createServer, mergeConfig, preview } from 'vite';
import { createViteConfig } from './createViteConfig.js';

function describeServer(server) {
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}

/** Serves the app from source, reloading on change. */
export async function startBrowserBuild({ port, apiUrl }) {
  const config = createViteConfig({ isProduction: false, apiUrl });
  const server = await createServer(mergeConfig(config, { server: { port, strictPort: true } }));
  await server.listen();
  return describeServer(server);
}

/** Builds the app with production optimisations and serves it on a free port. */
export async function startProductionBrowserBuild() {
  const config = createViteConfig({ isProduction: true });
  await build(config);
  return describeServer(
    await preview(mergeConfig(config, { preview: { port: 0, host: '127.0.0.1' } })),
  );
}
