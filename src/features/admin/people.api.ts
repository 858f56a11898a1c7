import type {NewUser, User} from '../../../models/user';
import {serverApi} from '../../services';

// These never go through the outbox, which would keep a password on the device.
export const {useAddUserMutation, useSetPasswordMutation} =
  serverApi.injectEndpoints({
    endpoints: build => ({
      addUser: build.mutation<User, NewUser>({
        query: body => ({method: 'POST', path: '/users', body}),
      }),
      setPassword: build.mutation<null, {userId: string; password: string}>({
        query: ({userId, password}) => ({
          method: 'POST',
          path: `/users/${userId}/password`,
          body: {password},
        }),
      }),
    }),
  });
