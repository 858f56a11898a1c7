// npm run docs:api
import {readFile, writeFile} from 'node:fs/promises';
import {runCommand} from '../../server/startup';
import {API_PAGE, withPresentReference} from './api-page';

runCommand(async () => {
  const page = await readFile(API_PAGE, 'utf8');
  await writeFile(API_PAGE, await withPresentReference(page));
});
