import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 4_000_000;

async function buildServiceWorker(): Promise<void> {
  const { count, warnings } = await generateSW({
    globDirectory: 'dist',
    globPatterns: ['**/*'],
    // The default ignores "node_modules", which is part of each font's path.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: 'dist/sw.js',
  });
  if (warnings.length > 0) throw new Error(`generateSW skipped files: ${warnings.join('; ')}`);
  console.log(`dist/sw.js precaches ${count} files`);
}

void buildServiceWorker();
