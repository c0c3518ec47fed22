import axios, {
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
  HttpStatusCode,
} from 'axios';

import { ApiError, convertRequestError, hasErrorCode } from './apiError';

const REQUEST_TIMEOUT_MS = 20_000;

export interface Versioned<Data> {
  data: Data;
  etag: string | null;
}

export interface SessionListener {
  onSessionExpired(): void;
  onAccountDeleted(): void;
}

/** Sends requests with the session token. Failed requests reject with `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private token: string | null = null;
  private endedSessionCount = 0;

  constructor(
    readonly baseUrl: string,
    private readonly sessionListener: SessionListener,
  ) {
    this.http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
  }

  setToken(token: string): void {
    this.token = token;
  }

  /** Requests in flight reject as `canceled`, so none reaches the next user. */
  clearToken(): void {
    this.token = null;
    this.endedSessionCount += 1;
  }

  getAuthorizationHeaders(): Record<string, string> {
    return this.token === null ? {} : { Authorization: `Bearer ${this.token}` };
  }

  async requestData<Data = void>(config: AxiosRequestConfig): Promise<Data> {
    return (await this.sendRequest<Data>(config)).data;
  }

  /** Resolves to null when the resource at `url` still has `etag`. */
  async requestChangedData<Data>(
    url: string,
    etag: string | null,
  ): Promise<Versioned<Data> | null> {
    const response = await this.sendRequest<Data>({
      url,
      headers: etag === null ? {} : { 'If-None-Match': etag },
      validateStatus: status =>
        status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
    });
    return response.status === HttpStatusCode.NotModified
      ? null
      : { data: response.data, etag: response.headers.etag ?? null };
  }

  private async sendRequest<Data>(
    config: AxiosRequestConfig,
  ): Promise<AxiosResponse<Data>> {
    const { endedSessionCount } = this;
    const headers = { ...this.getAuthorizationHeaders(), ...config.headers };
    try {
      return await this.http
        .request<Data>({ ...config, headers })
        .finally(() => {
          if (endedSessionCount !== this.endedSessionCount) {
            throw new ApiError('canceled');
          }
        });
    } catch (requestError) {
      const error = convertRequestError(requestError);
      if (hasErrorCode(error, 'unauthorized')) {
        this.sessionListener.onSessionExpired();
      } else if (hasErrorCode(error, 'account_deleted')) {
        this.sessionListener.onAccountDeleted();
      }
      throw error;
    }
  }
}
