import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
} from 'axios';
import {ApiError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

type ApiClientOptions = {
  apiUrl: string;
  token: string | null;
  httpAdapter?: AxiosAdapter;
};

/** Every failed request of the returned client rejects with an `ApiError`. */
export const createApiClient = ({
  apiUrl,
  token,
  httpAdapter,
}: ApiClientOptions): ApiClient => {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });
  client.interceptors.request.use(config => {
    config.headers.setAuthorization(token ? `Bearer ${token}` : false);
    return config;
  });
  client.interceptors.response.use(undefined, (error: unknown) => {
    throw isAxiosError(error) ? new ApiError(error) : error;
  });
  return client;
};

export const readBody = async <Body>(
  request: Promise<{data: Body}>,
): Promise<Body> => (await request).data;
