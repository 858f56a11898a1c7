import {hash, verify} from '@node-rs/argon2';

export const hashPassword = (password: string): Promise<string> =>
  hash(password);

/** Takes as long for an unknown user as for a known one, so that timing gives nothing away. */
export async function isRightPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password);
}
