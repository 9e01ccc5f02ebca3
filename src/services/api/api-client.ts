import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import Constants from 'expo-constants';
import { z } from 'zod';

import { SECOND_MS } from '@/constants/durations';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** `offline`: no reply arrived. `server`: the reply was an error or was malformed. */
export type RequestFailure = 'offline' | 'server';

export class RequestError extends Error {
  readonly failure: RequestFailure;

  constructor(failure: RequestFailure, cause?: unknown) {
    super(`Request failed with failure "${failure}"`, { cause });
    this.name = 'RequestError';
    this.failure = failure;
  }
}

export function getRequestFailure(error: unknown): RequestFailure {
  return error instanceof RequestError ? error.failure : 'server';
}

export const apiClient = axios.create({
  baseURL: z.url().optional().parse(Constants.expoConfig?.extra?.apiUrl),
  timeout: REQUEST_TIMEOUT_MS,
});

/** A missing or malformed `Age` header counts as 0. */
const ageSchema = z.coerce.number().nonnegative().catch(0);

interface ValidatedResponse<Body> {
  body: Body;
  /** The `Age` header: seconds since the server called the provider. */
  ageSeconds: number;
}

/** Sends a GET request and validates its reply. Rejects with a `RequestError`. */
export async function getValidated<Body>(
  path: string,
  schema: z.ZodType<Body>,
  config: AxiosRequestConfig,
): Promise<ValidatedResponse<Body>> {
  try {
    const response = await apiClient.get<unknown>(path, config);
    return { body: schema.parse(response.data), ageSeconds: ageSchema.parse(response.headers.age) };
  } catch (error) {
    throw new RequestError(isAxiosError(error) && !error.response ? 'offline' : 'server', error);
  }
}
