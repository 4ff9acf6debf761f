import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import {FakeDatabase} from './FakeDatabase';
import {ROUTES} from './routes';
import {HttpError, type Route} from './routing';

/** `lostResponse` runs the request and drops its response. `noResponse` waits out the timeout. */
type Failure = HttpError | 'lostResponse' | 'noResponse';

const getRequestLine = (config: InternalAxiosRequestConfig) =>
  `${config.method?.toUpperCase()} ${config.url}`;

const buildResponse = (
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse => ({
  config,
  status,
  statusText: '',
  headers: {},
  data: body instanceof Blob ? body : (JSON.stringify(body) ?? ''),
});

/** An in-memory server behind an axios adapter. `test/contract` keeps it faithful to the real one. */
export class FakeServer {
  database = new FakeDatabase();
  isReachable = true;
  /** Such as `GET /me`, oldest first. */
  requestLines: string[] = [];
  private routes = [...ROUTES];
  private failures: {pattern: RegExp; failure: Failure}[] = [];

  /** Takes precedence over the built-in routes. */
  addRoute(route: Route): void {
    this.routes.unshift(route);
  }

  failNextRequest(pattern: RegExp, failure: Failure): void {
    this.failures.push({pattern, failure});
  }

  countRequests(pattern: RegExp): number {
    return this.requestLines.filter(line => pattern.test(line)).length;
  }

  adapter: AxiosAdapter = async config => {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    this.requestLines.push(getRequestLine(config));
    try {
      return buildResponse(config, 200, await this.handleRequest(config));
    } catch (error) {
      if (error instanceof HttpError) {
        const body = {
          code: error.code,
          message: error.message,
          ...error.details,
        };
        throw new AxiosError(
          error.message,
          'ERR_BAD_RESPONSE',
          config,
          null,
          buildResponse(config, error.status, body),
        );
      }
      throw error;
    }
  };

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<unknown> {
    const failure = this.takeFailure(getRequestLine(config));
    if (failure instanceof HttpError) {
      throw failure;
    }
    if (failure === 'noResponse') {
      await new Promise(resolve => setTimeout(resolve, config.timeout));
      throw new AxiosError('Timeout', 'ECONNABORTED', config);
    }
    const responseBody = await this.runRoute(config);
    if (failure === 'lostResponse') {
      throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    }
    return responseBody;
  }

  private takeFailure(requestLine: string): Failure | undefined {
    const index = this.failures.findIndex(({pattern}) =>
      pattern.test(requestLine),
    );
    return index === -1 ? undefined : this.failures.splice(index, 1)[0].failure;
  }

  private runRoute(config: InternalAxiosRequestConfig): unknown {
    const requestLine = getRequestLine(config);
    const route = this.routes.find(({pattern}) => pattern.test(requestLine));
    if (!route) {
      throw new Error(`The fake server has no route for ${requestLine}`);
    }
    return route.handle({
      database: this.database,
      token: String(config.headers.Authorization).replace('Bearer ', ''),
      body: (typeof config.data === 'string'
        ? JSON.parse(config.data)
        : config.data) as never,
      params: route.pattern.exec(requestLine)?.groups ?? {},
      query: config.params ?? {},
    });
  }
}
