import type { RouteCaller } from "@chancery/dev/server/route_caller";
import type { AppInput } from "@chancery/shared";

export function registerTestApp(
  admin: RouteCaller & { unitId: string },
  fields: Partial<AppInput> = {}
) {
  return admin.call("registerApp", {
    body: {
      name: "Room booking",
      entryUrl: "https://rooms.example/start",
      allowedUnitIds: [admin.unitId],
      ...fields
    }
  });
}

export function updateTestApp(
  admin: RouteCaller,
  { id }: { id: string },
  body: Partial<AppInput>
) {
  return admin.call("updateApp", { params: { id }, body });
}

export function createHandoff(user: RouteCaller, { id }: { id: string }) {
  return user.call("createAppHandoff", { params: { id } });
}

export function exchangeToken(
  caller: RouteCaller,
  { id, secret }: { id: string; secret: string },
  token: string
) {
  return caller.call("exchangeHandoffToken", {
    params: { id },
    body: { secret, token }
  });
}
