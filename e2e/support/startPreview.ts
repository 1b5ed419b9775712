import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds and serves the browser preview, sets PREVIEW_URL, and returns the function that stops it. */
export default async function startPreview() {
  const { build, preview } = await import('vite');
  const outDir = await mkdtemp(join(tmpdir(), 'wanza-preview-'));
  const config = {
    configFile: join(__dirname, '../../dev/vite.config.mts'),
    logLevel: 'error' as const,
    build: { outDir },
  };
  await build(config);
  const server = await preview({
    ...config,
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
  });
  process.env.PREVIEW_URL = server.resolvedUrls.local[0];
  return async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
}
