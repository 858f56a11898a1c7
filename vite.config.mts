import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {rnw} from 'vite-plugin-rnw';

export default defineConfig({
  root: `${import.meta.dirname}/web`,
  cacheDir: '../node_modules/.vite',
  css: {postcss: import.meta.dirname},
  build: {
    outDir: '../dist/app',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
  plugins: [
    rnw({jsxImportSource: 'nativewind'}),
    VitePWA({
      injectRegister: false,
      manifest: {
        name: 'Linefolio',
        short_name: 'Linefolio',
        display: 'standalone',
        background_color: '#0F172A',
        theme_color: '#5B5EE9',
        icons: [192, 512].flatMap(size =>
          ['any', 'maskable'].map(purpose => ({
            src: `/icon-${size}.png`,
            sizes: `${size}x${size}`,
            type: 'image/png',
            purpose,
          })),
        ),
      },
      workbox: {
        clientsClaim: true,
        globPatterns: ['**/*.{html,js,json,css,ttf,wasm,svg,png}'],
        maximumFileSizeToCacheInBytes: 16 * 1024 * 1024,
        navigateFallbackAllowlist: [/^\/(\?.*)?$/, /^\/app(\/|$)/],
      },
    }),
  ],
});
