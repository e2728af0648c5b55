import { z } from "zod";
import { messageSearchResultSchema } from "../chat";
import { pageQuerySchema, searchQuerySchema } from "../core";
import { userSchema } from "../directory";
import { driveSearchHitSchema } from "../drive";
import { mailSearchHitSchema } from "../mail";

export const workspaceSearchQuerySchema = z.object({
  q: searchQuerySchema,
  /** Applies to each array of the response. */
  limit: pageQuerySchema.shape.limit
});
export type WorkspaceSearchQuery = z.infer<typeof workspaceSearchQuerySchema>;

/** Each array is the first page of that kind's own search route. */
export const workspaceSearchResultsSchema = z.object({
  people: z.array(userSchema),
  messages: z.array(messageSearchResultSchema),
  mail: z.array(mailSearchHitSchema),
  files: z.array(driveSearchHitSchema)
});
export type WorkspaceSearchResults = z.infer<
  typeof workspaceSearchResultsSchema
>;
