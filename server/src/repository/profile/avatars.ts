import type { Queryable } from "../../db/database";

export async function updateAvatarUrl(
  database: Queryable,
  userId: string,
  avatarUrl: string | null
): Promise<void> {
  await database.none(
    "UPDATE users SET avatar_url = $(avatarUrl) WHERE id = $(userId)",
    { userId, avatarUrl }
  );
}
