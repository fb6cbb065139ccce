import path from 'node:path';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const projectRoot = path.resolve(import.meta.dirname, '..');

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: path.join(projectRoot, 'node_modules/.vite'),
  plugins: [rnw({ jsxImportSource: 'nativewind' })],
  css: {
    postcss: {
      plugins: [tailwindcss(path.join(projectRoot, 'tailwind.config.ts'))],
    },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: path.join(projectRoot, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
