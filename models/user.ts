import {z} from 'zod';
import {active, email, requiredText, syncedRecordSchema, text} from './fields';

export const roleSchema = z.enum(['rep', 'manager']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = syncedRecordSchema.extend({
  email,
  name: requiredText(),
  role: roleSchema,
  territoryIds: z.array(requiredText()).max(500).default([]),
  active,
});
export type User = z.infer<typeof userSchema>;

const typedPassword = z.string().min(1).max(200);
export const newPassword = z.string().min(8).max(200);

export const credentialsSchema = z.object({
  email: text(254).min(1).toLowerCase(),
  password: typedPassword,
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const signInReplySchema = z.object({
  token: z.string(),
  user: userSchema,
});
export type SignInReply = z.infer<typeof signInReplySchema>;

export const newUserSchema = userSchema
  .pick({email: true, name: true, role: true, territoryIds: true})
  .extend({password: newPassword});
export type NewUser = z.infer<typeof newUserSchema>;

export const passwordResetSchema = z.object({password: newPassword});

export const passwordChangeSchema = passwordResetSchema.extend({
  currentPassword: typedPassword,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
