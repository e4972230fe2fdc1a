import type { TestPlayer } from "../testing/player";
import type { Row } from "./table";
import type { World } from "./world";

/** A route's path and query, filled in with the world's ids. */
export function pathOf(route: string, row: Row, world: World): string {
  const [, template = ""] = route.split(" ");
  const ids: Record<string, string> = {
    groups: world.groupId,
    events: world.eventId,
    channels: world.channelId,
    leagues: world.league.id,
  };
  const path = template
    .replace("{id}", ids[template.split("/")[1] ?? ""] ?? "unknown")
    .replace("{userId}", () => (world.cast[row.target ?? "member"] as TestPlayer).id)
    .replace("{entryId}", world.entryId)
    .replace("{matchId}", world.matchId)
    .replace("{teamId}", world.league.teams[0]?.id ?? "unknown")
    .replace("{seq}", String(world.seq));
  return `${path}?${row.query?.(world) ?? ""}`;
}
