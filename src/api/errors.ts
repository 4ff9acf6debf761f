import type {AxiosError} from 'axios';
import type {Conflict} from '../domain/types';
import type {
  ConflictErrorResponse,
  ErrorResponse,
  FieldError,
  FileProblem,
  ImportErrorResponse,
} from './schema';

/** The server's codes, and three for a request that got no response. */
export type ApiErrorCode =
  ErrorResponse['code'] | 'network_error' | 'timeout' | 'aborted';

type ErrorBody = Partial<ConflictErrorResponse & ImportErrorResponse>;

const GATEWAY_STATUSES = [502, 503, 504];

const getErrorCode = ({
  response,
  code,
}: AxiosError<ErrorBody>): ApiErrorCode => {
  if (code === 'ERR_CANCELED') {
    return 'aborted';
  }
  if (!response) {
    return code === 'ECONNABORTED' || code === 'ETIMEDOUT'
      ? 'timeout'
      : 'network_error';
  }
  // A proxy in front of the server answers without the server's error body.
  const proxyCode = GATEWAY_STATUSES.includes(response.status)
    ? 'service_unavailable'
    : 'internal_error';
  return response.data?.code ?? proxyCode;
};

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly status: number | null;
  readonly conflict: Conflict | null;
  readonly fieldErrors: FieldError[];
  readonly fileProblem: FileProblem | null;
  readonly retryAfterSeconds: number | null;

  constructor(source: AxiosError<ErrorBody>) {
    const {response} = source;
    super(response?.data?.message ?? source.message);
    this.code = getErrorCode(source);
    this.status = response?.status ?? null;
    this.conflict = response?.data?.conflict ?? null;
    this.fieldErrors = response?.data?.fieldErrors ?? [];
    this.fileProblem = response?.data?.fileProblem ?? null;
    this.retryAfterSeconds = Number(response?.headers['retry-after']) || null;
  }
}
