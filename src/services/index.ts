import {type BaseQueryFn, createApi} from '@reduxjs/toolkit/query/react';
import {type Failure, failureOf} from './failure';
import type {Http, HttpRequest} from './http.service';

const callServer: BaseQueryFn<HttpRequest, unknown, Failure> = async (
  request,
  {extra, signal},
) => {
  try {
    return {
      data:
        (await (extra as {http: Http}).http.json({...request, signal})) ?? null,
    };
  } catch (error) {
    return {error: failureOf(error)};
  }
};

/** For what only works online. Each area injects its endpoints; records travel by sync. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: callServer,
  endpoints: () => ({}),
});
