import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// The object form keeps the browser's Host header, which the API compares with Origin.
const apiProxy = { target: 'http://127.0.0.1:3000' };

export default defineConfig({
  plugins: [react()],
  server: { host: '127.0.0.1', port: 5173, strictPort: true, proxy: { '/api': apiProxy, '/auth': apiProxy } },
  build: {
    // The Content-Security-Policy forbids data: URLs.
    assetsInlineLimit: 0,
    // React changes rarely, so its own chunk stays cached across releases.
    rolldownOptions: {
      output: { codeSplitting: { groups: [{ name: 'react', test: /node_modules[\\/]react(-dom)?[\\/]/ }] } },
    },
  },
});
