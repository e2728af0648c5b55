import express, { type Router } from "express";
import type { ServerContext } from "../../context";
import { isDatabaseReachable } from "../../db/health";

export function createHealthRouter({ database }: ServerContext): Router {
  const router = express.Router();
  router.get("/healthz", async (_request, response) => {
    const isReady = await isDatabaseReachable(database);
    response
      .status(isReady ? 200 : 503)
      .json({ status: isReady ? "ready" : "database_unreachable" });
  });
  // The connectivity probe of every phone, so it does not query the database.
  router.get("/livez", (_request, response) => {
    response.status(204).end();
  });
  return router;
}
