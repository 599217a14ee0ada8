import {defineConfig} from 'vite';

const API_URL = process.env.API_URL ?? 'http://127.0.0.1:8000';

// The console calls `/api` on its own origin; in production nginx proxies that path.
export default defineConfig({
  base: './',
  build: {chunkSizeWarningLimit: 2000},
  server: {
    proxy: {
      '/api': {target: API_URL, rewrite: (path) => path.replace(/^\/api/, '')},
    },
  },
});
