import path from 'node:path';

export const PREVIEW_DIRECTORY = path.resolve('build/preview');

export default async function buildPreview() {
  const {build} = await import('vite');
  await build({configFile: 'dev/web/vite.config.mts', build: {outDir: PREVIEW_DIRECTORY}});
}
