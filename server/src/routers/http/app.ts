import { ApiError } from "@chancery/shared";
import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response
} from "express";
import helmet from "helmet";
import type { Logger } from "pino";
import { pinoHttp } from "pino-http";
import type { ServerContext } from "../../context";
import { createApiRouter } from "./api_router";
import { createErrorHandler } from "./error_handler";
import { createHealthRouter } from "./health_router";
import { createMetricsRouter } from "./metrics_router";

/** Logs the path without its query string, which can hold search terms and file names. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({
        method: request.method,
        path: request.path
      }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: () => undefined
    }
  });
}

export function createHttpApp(context: ServerContext): Express {
  const app = express();
  app.set("trust proxy", context.settings.TRUST_PROXY ?? false);
  app.set("etag", false);
  app.use(createRequestLogger(context.logger));
  app.use(
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: { defaultSrc: ["'none'"], sandbox: [] }
      }
    })
  );
  app.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  const metricsToken = context.settings.METRICS_TOKEN;
  if (metricsToken) app.use(createMetricsRouter(context, metricsToken));
  app.use(createHealthRouter(context));
  app.use(createApiRouter(context));
  app.use(request => {
    throw new ApiError(
      404,
      "not_found",
      `No ${request.method} route matches this path`
    );
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
