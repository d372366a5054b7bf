import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';

import type { HostConnection } from './HostConnection';
import type { HostError } from './HostError';
import type { HostRequest } from './transport';

const requestFromHost: BaseQueryFn<HostRequest, unknown, HostError> = async (request, thunkApi) => {
  const connection = thunkApi.extra as HostConnection;
  try {
    return { data: await connection.request({ ...request, signal: thunkApi.signal }) };
  } catch (error) {
    return { error: error as HostError };
  }
};

/** `generated.ts` adds the endpoints. */
export const baseApi = createApi({
  baseQuery: requestFromHost,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
