// A process of its own: Vite copies its own functions into the app, and tsx would rewrite them first.
import {build} from 'vite';

const watcher = await build({
  logLevel: 'error',
  build: {outDir: process.argv[2], watch: {}},
});
watcher.on('event', ({code}) => code === 'END' && process.send('built'));
process.on('disconnect', () => process.exit());
