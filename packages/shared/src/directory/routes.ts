import {
  createListSchema,
  createPageSchema,
  defineRoutes,
  idParamsSchema
} from "../core";
import {
  directoryUnitSchema,
  userListQuerySchema,
  userSchema
} from "./schemas";

export const directoryRoutes = defineRoutes("directory", {
  listUnits: {
    summary: "List every unit, in sibling order",
    method: "GET",
    path: "/units",
    access: "staff",
    response: createListSchema(directoryUnitSchema)
  },
  listUsers: {
    summary: "List or search people, by name",
    method: "GET",
    path: "/users",
    access: "staff",
    query: userListQuerySchema,
    response: createPageSchema(userSchema)
  },
  getUser: {
    summary: "Get a person",
    method: "GET",
    path: "/users/{id}",
    access: "staff",
    params: idParamsSchema,
    response: userSchema
  },
  listContacts: {
    summary: "List the caller's contacts",
    method: "GET",
    path: "/contacts",
    access: "staff",
    response: createListSchema(userSchema)
  },
  addContact: {
    summary: "Add a person to the caller's contacts",
    method: "PUT",
    path: "/contacts/{id}",
    access: "staff",
    params: idParamsSchema
  },
  removeContact: {
    summary: "Remove a person from the caller's contacts",
    method: "DELETE",
    path: "/contacts/{id}",
    access: "staff",
    params: idParamsSchema
  }
});
