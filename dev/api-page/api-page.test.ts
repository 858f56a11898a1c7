import {readdirSync, readFileSync} from 'node:fs';
import {API_PAGE, withPresentReference} from './api-page';

const page = readFileSync(API_PAGE, 'utf8');

test('the API page is what `npm run docs:api` writes', async () => {
  expect(page).toBe(await withPresentReference(page));
  expect(page).not.toContain('undefined');
});

test('the API page explains every code that the server refuses with', () => {
  const sources = readdirSync('server', {recursive: true})
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .map(file => readFileSync(`server/${file}`, 'utf8'));
  const refusals = /(?:(?:Refusal|super)\(\s*\d+,|conflict\()\s*'(\w+)'/g;
  const codes = [...sources.join().matchAll(refusals)].map(match => match[1]);
  expect(codes).toContain('noSession');
  expect(codes.filter(code => !page.includes(`\`${code}\``))).toEqual([]);
});
