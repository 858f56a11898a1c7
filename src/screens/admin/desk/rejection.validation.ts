import {z} from 'zod';
import {requiredText} from '../../../../models/fields';
import {LIMITS} from '../../../../models/limits';

export const rejectionSchema = z.object({reason: requiredText(LIMITS.note)});
