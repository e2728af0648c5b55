import {
  ApiError,
  buildRouteUrl,
  routes,
  type RouteArguments,
  type RouteDefinition,
  type RouteName,
  type RouteResponse
} from "@chancery/shared";
import axios, { type AxiosInstance } from "axios";
import type {
  ClientOptions,
  HttpResponse,
  LocalFile,
  TransferOptions
} from "../adapters";
import { convertToBinaryString } from "./binary-string";
import {
  createNetworkError,
  isUnauthorizedError,
  parseResponse
} from "./errors";

// Hermes has this global, but React Native's types omit it.
declare function btoa(binaryString: string): string;

const REQUEST_TIMEOUT_MS = 30_000;

type Headers = Record<string, string>;
type UntypedInput = Parameters<typeof buildRouteUrl>[1] & { body?: unknown };

export interface AccessTokenProvider {
  getAccessToken(): string;
  /** Returns a token newer than `rejectedToken`. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
}

/** The REST client, typed from the route table. Every method rejects with an `ApiError`. */
export class ApiClient {
  private readonly http: AxiosInstance;

  /** With a null `tokens`, only public routes succeed. */
  constructor(
    private readonly options: ClientOptions,
    private readonly tokens: AccessTokenProvider | null
  ) {
    this.http = axios.create({
      baseURL: options.serverUrl,
      adapter: options.httpAdapter,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: "text",
      validateStatus: null
    });
  }

  call<Name extends RouteName>(
    name: Name,
    ...[input]: RouteArguments<Name>
  ): Promise<RouteResponse<Name>> {
    return this.callUntypedRoute(name, input) as Promise<RouteResponse<Name>>;
  }

  /** For generic callers, whose `input` was type-checked against the route elsewhere. */
  callUntypedRoute(name: RouteName, input: object = {}): Promise<unknown> {
    const route: RouteDefinition = routes[name];
    const { body, ...urlParts } = input as UntypedInput;
    return this.sendAuthorizedRequest(async headers => {
      const { status, data } = await this.http.request<string>({
        method: route.method,
        url: buildRouteUrl(route, urlParts),
        data: body,
        headers
      });
      return { status, text: data };
    });
  }

  /** Sends `file` as the raw body of a request to `path`, and returns the JSON response. */
  async uploadFile<Response>(
    method: "POST" | "PUT",
    path: string,
    file: LocalFile,
    transfer: TransferOptions = {}
  ): Promise<Response> {
    const { files, serverUrl } = this.options;
    if (!(await files.hasFile(file))) {
      throw new ApiError(
        400,
        "local_file_missing",
        `Local file ${file.id} does not exist`
      );
    }
    return (await this.sendAuthorizedRequest(headers =>
      files.uploadFile({
        method,
        url: serverUrl + path,
        headers,
        file,
        ...transfer
      })
    )) as Response;
  }

  /** Stores the response to `GET path` as `file`. */
  async downloadFile(
    path: string,
    file: LocalFile,
    transfer: TransferOptions = {}
  ): Promise<void> {
    const { files, serverUrl } = this.options;
    await this.sendAuthorizedRequest(headers =>
      files.downloadFile({ url: serverUrl + path, headers, file, ...transfer })
    );
  }

  /** Returns the response to `GET path` as base64. It is held in memory, so use this for small files only. */
  async downloadBase64(path: string): Promise<string> {
    let body = "";
    await this.sendAuthorizedRequest(async headers => {
      const { status, data } = await this.http.get<ArrayBuffer>(path, {
        headers,
        responseType: "arraybuffer"
      });
      body = convertToBinaryString(data);
      return { status, text: status === 200 ? "" : body };
    });
    return btoa(body);
  }

  private async sendAuthorizedRequest(
    sendRequest: (headers: Headers) => Promise<HttpResponse>
  ): Promise<unknown> {
    const attemptRequest = async (accessToken?: string): Promise<unknown> => {
      // Transport errors hold the request, so they must not propagate to a crash report.
      const response = await sendRequest(
        accessToken ? { Authorization: `Bearer ${accessToken}` } : {}
      ).catch(() => null);
      if (!response) throw createNetworkError();
      return parseResponse(response);
    };
    if (!this.tokens) return attemptRequest();

    const accessToken = this.tokens.getAccessToken();
    try {
      return await attemptRequest(accessToken);
    } catch (error) {
      if (!isUnauthorizedError(error)) throw error;
      return attemptRequest(await this.tokens.refreshAccessToken(accessToken));
    }
  }
}
