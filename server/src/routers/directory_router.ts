import type { directoryRoutes } from "@chancery/shared";
import {
  addContact,
  listContacts,
  removeContact
} from "../service/directory/contacts";
import { listUnits } from "../service/directory/units";
import { getUser, listUsers } from "../service/directory/users";
import type { RouteHandlers } from "./http/route_handlers";

export const directoryRouter: RouteHandlers<typeof directoryRoutes> = {
  listUnits: ({ context }) => listUnits(context),
  listUsers: ({ context, query }) => listUsers(context, query),
  getUser: ({ context, params }) => getUser(context, params.id),
  listContacts: ({ context, actor }) => listContacts(context, actor),
  addContact: ({ context, actor, params }) =>
    addContact(context, actor, params.id),
  removeContact: ({ context, actor, params }) =>
    removeContact(context, actor, params.id)
};
