import { accountsRoutes } from "./accounts";
import { adminRoutes } from "./admin";
import { announcementsRoutes } from "./announcements";
import { approvalsRoutes } from "./approvals";
import { appsRoutes } from "./apps";
import { attendanceRoutes } from "./attendance";
import { auditRoutes } from "./audit";
import { calendarRoutes } from "./calendar";
import { chatRoutes } from "./chat";
import { checkInsRoutes } from "./check-ins";
import { directoryRoutes } from "./directory";
import { driveRoutes } from "./drive";
import { filesRoutes } from "./files";
import { mailRoutes } from "./mail";
import { profileRoutes } from "./profile";
import { searchRoutes } from "./search";
import { staffImportRoutes } from "./staff-import";
import { workLogsRoutes } from "./work-logs";
import type { RequestInput, ResponseBody } from "./core";

/** Every HTTP route. The server, the client, OpenAPI and the access tests all derive from it. */
export const routes = {
  ...accountsRoutes,
  ...adminRoutes,
  ...announcementsRoutes,
  ...approvalsRoutes,
  ...appsRoutes,
  ...attendanceRoutes,
  ...auditRoutes,
  ...calendarRoutes,
  ...chatRoutes,
  ...checkInsRoutes,
  ...directoryRoutes,
  ...driveRoutes,
  ...filesRoutes,
  ...mailRoutes,
  ...profileRoutes,
  ...searchRoutes,
  ...staffImportRoutes,
  ...workLogsRoutes
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type Topic = Routes[RouteName]["topic"];
export type RouteInput<
  Name extends RouteName,
  BinaryBody = never
> = RequestInput<Routes[Name], BinaryBody>;
export type RouteResponse<
  Name extends RouteName,
  BinaryBody = never
> = ResponseBody<Routes[Name], BinaryBody>;

/** The arguments after the route name in a call: none for a route without params, query or body. */
export type RouteArguments<
  Name extends RouteName,
  BinaryBody = never
> = keyof RouteInput<Name> extends never
  ? []
  : [input: RouteInput<Name, BinaryBody>];
