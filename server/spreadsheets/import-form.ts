import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {
  columnMatchSchema,
  type ImportOptions,
  importOptionsSchema,
  SHEET_LIMITS,
} from '../../models/spreadsheets';
import {describeIssues} from '../http/describe-issues';
import {invalid} from '../refusal';
import {tooLarge} from './files/grid';

const json = z.unknown().transform((value, context): unknown => {
  try {
    // The form's parser has already read a part that says it is JSON.
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    context.addIssue('Expected JSON, such as {"sku": "Item No"}');
    return z.NEVER;
  }
});

const formSchema = importOptionsSchema.extend({
  file: z.instanceof(Buffer, {
    error: 'Send the spreadsheet as a file in this field',
  }),
  columns: json.pipe(columnMatchSchema).optional(),
});

const FORM_LIMITS = {fileSize: SHEET_LIMITS.bytes, files: 1, fields: 20};

async function readParts(
  request: FastifyRequest,
): Promise<Record<string, unknown>> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts({limits: FORM_LIMITS})) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      form.set(part.fieldname, value === '' ? undefined : value);
    }
  } catch (error) {
    throw error instanceof
      request.server.multipartErrors.RequestFileTooLargeError
      ? tooLarge(`is larger than ${SHEET_LIMITS.bytes / 2 ** 20} MB`)
      : invalid(
          'Send one spreadsheet as the field "file" of a multipart form.',
        );
  }
  return Object.fromEntries(form);
}

/** The file and the fields, in whichever order they were sent. */
export async function readImportForm(
  request: FastifyRequest,
): Promise<{bytes: Buffer; options: ImportOptions}> {
  const {data, error} = formSchema.safeParse(await readParts(request));
  if (error) {
    throw invalid(describeIssues(error.issues));
  }
  const {file, ...options} = data;
  return {bytes: file, options};
}
