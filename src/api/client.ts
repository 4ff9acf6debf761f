import axios, {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';
import {ApiError} from './errors';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = AxiosInstance;

type ApiClientOptions = {
  apiUrl: string;
  token: string | null;
  httpAdapter?: AxiosAdapter;
};

/** A failed download's body is a blob too. A proxy's error page is not JSON. */
const decodeErrorBody = async ({
  config,
  response,
}: AxiosError): Promise<void> => {
  if (response && config?.responseType === 'blob') {
    response.data = await new Response(response.data as Blob)
      .json()
      .catch(() => undefined);
  }
};

/** axios returns a body that is not JSON, such as a proxy's page with status 200, as text. */
const rejectTextBody = (response: AxiosResponse): AxiosResponse => {
  const {config, data, request} = response;
  if (typeof data === 'string' && data !== '') {
    throw new ApiError(
      new AxiosError(
        `The response body of ${config.url} is not JSON`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        request,
        response,
      ),
    );
  }
  return response;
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
  client.interceptors.response.use(rejectTextBody, async (error: unknown) => {
    if (!isAxiosError(error)) {
      throw error;
    }
    await decodeErrorBody(error);
    throw new ApiError(error);
  });
  return client;
};

export const readBody = async <Body>(
  request: Promise<{data: Body}>,
): Promise<Body> => (await request).data;
