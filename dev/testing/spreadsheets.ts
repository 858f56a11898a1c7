import {sql} from 'kysely';
import type {ErrorReply} from '../../models/api';
import type {ImportReport, SheetKind} from '../../models/spreadsheets';
import type {Answer, ApiClient} from './api-client';
import type {PostgresServer} from './postgres-server';

/** Posts a file as other systems do: the file first, then any fields. */
export function postSheet(
  client: ApiClient,
  path: SheetKind | `${SheetKind}?${string}`,
  content: string | Uint8Array,
  fields: Record<string, string> = {},
): Promise<Answer<ImportReport & Partial<ErrorReply>>> {
  const form = new FormData();
  form.append('file', new Blob([content as BlobPart]), 'sheet');
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  return client.call('POST', `/imports/${path}`, form);
}

export async function download(
  {endpoint, token}: ApiClient,
  path: string,
): Promise<Buffer> {
  const response = await endpoint.fetch(endpoint.url + path, {
    headers: {authorization: `Bearer ${token}`},
  });
  if (!response.ok) {
    throw new Error(
      `The server answered ${response.status}: ${await response.text()}`,
    );
  }
  return Buffer.from(await response.arrayBuffer());
}

export const csv = (...lines: string[]): string => lines.join('\n');

/** Leaves only the people and the company, which is quicker than a new server for each test. */
export async function emptyBook({services}: PostgresServer): Promise<void> {
  await sql`
    truncate product_lines, payment_terms, export_batches cascade
  `.execute(services.database);
}
