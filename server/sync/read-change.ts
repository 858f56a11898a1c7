import {z} from 'zod';
import {COMPANY_ID} from '../../models/company';
import {ENTITY_SCHEMAS} from '../../models/entities';
import {syncedRecordSchema} from '../../models/fields';
import {
  type Change,
  changeEnvelopeSchema,
  changeIdSchema,
} from '../../models/sync';
import {describeIssues} from '../http/describe-issues';

export interface MalformedChange {
  id: string;
  fault: string;
}

const idOnlySchema = z.object({id: changeIdSchema}).catch({id: ''});

/** Reads one change of a push. A time in the future becomes the present. */
export function readChange(
  sent: unknown,
  now: string,
): Change | MalformedChange {
  const envelope = changeEnvelopeSchema.safeParse(sent);
  if (!envelope.success) {
    const {id} = idOnlySchema.parse(sent);
    return {id, fault: describeIssues(envelope.error.issues)};
  }
  const {id, entity, op} = envelope.data;
  const schema = op === 'put' ? ENTITY_SCHEMAS[entity] : syncedRecordSchema;
  const parsed = schema.safeParse(envelope.data.record);
  if (!parsed.success) {
    return {id, fault: describeIssues(parsed.error.issues)};
  }
  const record = {
    ...parsed.data,
    id: entity === 'company' ? COMPANY_ID : parsed.data.id,
    updatedAt: parsed.data.updatedAt > now ? now : parsed.data.updatedAt,
  };
  return {...envelope.data, record} as Change;
}
