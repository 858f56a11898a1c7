import {z} from 'zod';
import {type Credentials, credentialsSchema} from '../../../models/user';
import type {Device} from '../../device/device';

export interface SignInValues extends Credentials {
  serverUrl: string;
}

const ADDRESS = /^(?:(\w+):\/\/)?([\w.-]+(?::\d+)?)(?:[/?#]\S*)?$/;

/** "Orders.example.com/app/orders" is the server at https://orders.example.com. */
export function originOf(typed: string): string {
  const [, scheme = 'https', host] =
    ADDRESS.exec(typed.trim().toLowerCase()) ?? [];
  return host ? `${scheme}://${host}` : typed;
}

export const signInSchema = ({
  serverUrl,
  serverSchemes,
}: Pick<Device, 'serverUrl' | 'serverSchemes'>): z.ZodType<SignInValues> =>
  credentialsSchema.extend({
    serverUrl: serverUrl
      ? z.literal(serverUrl)
      : z
          .string()
          .overwrite(originOf)
          .check(
            z.stringFormat(
              'serverUrl',
              url =>
                ADDRESS.test(url) &&
                serverSchemes.some(it => url.startsWith(`${it}://`)),
            ),
          ),
  });
