import { randomUUID } from "node:crypto";
import type { GroupChanges, NewGroup } from "@paddlerack/core/groups/group";
import { roundToArea } from "@paddlerack/core/groups/homeArea";
import type { Point } from "@paddlerack/core/places/distance";
import geohash from "ngeohash";
import { lockUser } from "../accounts";
import { discardPhoto, preparePhoto, storePhoto } from "../photos";
import type { Context } from "../platform/context";
import { createOnce } from "../platform/createOnce";
import { transact } from "../platform/transaction";
import { requireAdmin, type GroupRow } from "./access";
import { requireFreeSlot } from "./admission";
import { announceMembership, announceToMembers } from "./announce";
import { newInviteCode } from "./invites";
import { lockGroup, saveGroup } from "./locks";
import { declineAllRequests } from "./requests";
import { groupCreated } from "./signals";

const GEOHASH_LENGTH = 6;

function homeArea(exact: Point): Pick<GroupRow, "lat" | "lng" | "geohash"> {
  const { lat, lng } = roundToArea(exact);
  return { lat, lng, geohash: geohash.encode(lat, lng, GEOHASH_LENGTH) };
}

/** Returns the group's id. */
export async function createGroup(
  context: Context,
  userId: string,
  fields: NewGroup,
): Promise<string> {
  const photo = fields.photo && (await preparePhoto(fields.photo.base64));
  return transact(context, async (unit) => {
    const user = await lockUser(unit, userId);
    return createOnce(unit, { userId, clientId: fields.clientId }, async () => {
      await requireFreeSlot(unit.db, user);
      const groupId = randomUUID();
      const chatChannelId = randomUUID();
      await unit.db
        .insertInto("groups")
        .values({
          id: groupId,
          name: fields.name,
          description: fields.description ?? "",
          photoId: photo ? await storePhoto(unit, photo) : null,
          visibility: fields.visibility ?? "private",
          ...homeArea(fields),
          areaName: fields.areaName ?? "",
          inviteCode: await newInviteCode(unit.db),
          ownerId: userId,
          memberCount: 1,
          chatChannelId,
          createdAt: unit.now,
        })
        .execute();
      await unit.db
        .insertInto("memberships")
        .values({ groupId, userId, role: "admin", state: "active", joinedAt: unit.now })
        .execute();
      announceMembership(unit, groupId, [userId], "joined");
      await groupCreated.raise(unit, { groupId, chatChannelId, ownerId: userId });
      return groupId;
    });
  });
}

export async function editGroup(
  context: Context,
  userId: string,
  groupId: string,
  { photo: upload, lat, lng, ...changes }: GroupChanges,
): Promise<void> {
  const photo = upload && (await preparePhoto(upload.base64));
  await transact(context, async (unit) => {
    const group = await lockGroup(unit, groupId);
    await requireAdmin(unit.db, userId, groupId);
    await saveGroup(unit, group, {
      // A moved group loses its old area's name, unless the changes bring a new one.
      ...(lat !== undefined && lng !== undefined && { ...homeArea({ lat, lng }), areaName: "" }),
      ...changes,
      photoId: photo && (await storePhoto(unit, photo)),
    });
    if (photo !== undefined) await discardPhoto(unit, group.photoId);
    if (changes.visibility === "private") await declineAllRequests(unit, group);
    announceToMembers(unit, group);
  });
}
