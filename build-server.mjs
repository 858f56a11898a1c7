import {build} from 'esbuild';

await build({
  entryPoints: {
    main: 'server/main.ts',
    'create-manager': 'server/create-manager.ts',
    // What the server finds beside itself at run time.
    'pdf-process': 'server/catalogs/pdf/pdf-process.ts',
    'sheet-converter': 'server/spreadsheets/files/sheet-converter.ts',
    gazetteer: 'server/geocoding/gazetteer.gz',
  },
  loader: {'.gz': 'copy'},
  bundle: true,
  // Or the PDF library, which is imported when needed, would be loaded at every start.
  splitting: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  sourcemap: true,
  outdir: 'dist/server',
  outExtension: {'.js': '.mjs'},
});
