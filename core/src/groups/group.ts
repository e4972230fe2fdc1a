import * as z from "zod";
import { chatSummarySchema } from "../chat/summary";
import { clientIdSchema, latitudeSchema, longitudeSchema, typedText } from "../fields";
import { photoUploadSchema } from "../photos/photo";

export const DISCOVER_RADII_KM = [5, 25, 50] as const;
export const MAX_DESCRIPTION_LENGTH = 1000;

export const groupVisibilitySchema = z.enum(["public", "private"]);
export type GroupVisibility = z.infer<typeof groupVisibilitySchema>;

export const groupRoleSchema = z.enum(["admin", "member"]);
export type GroupRole = z.infer<typeof groupRoleSchema>;

export const groupFieldsSchema = z.object({
  name: typedText(3, 50),
  description: typedText(0, MAX_DESCRIPTION_LENGTH),
  visibility: groupVisibilitySchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  /** What the home area is called, such as a town. */
  areaName: typedText(0, 200),
  photo: photoUploadSchema.nullable(),
});

export const newGroupSchema = groupFieldsSchema
  .partial({ description: true, visibility: true, areaName: true, photo: true })
  .extend({ clientId: clientIdSchema.optional() });
export type NewGroup = z.infer<typeof newGroupSchema>;

export const groupChangesSchema = groupFieldsSchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ["lat"],
    message: "Give lat and lng together",
  });
export type GroupChanges = z.infer<typeof groupChangesSchema>;

/** All that anyone outside a group ever sees of it. */
export const groupCoverSchema = z.object({
  name: z.string(),
  description: z.string(),
  photoUrl: z.string().nullable(),
  memberCount: z.number(),
});
export type GroupCover = z.infer<typeof groupCoverSchema>;

/** A group, as one of its members sees it. */
export const groupSchema = groupCoverSchema.extend({
  ...chatSummarySchema.shape,
  id: z.string(),
  visibility: groupVisibilitySchema,
  lat: z.number(),
  lng: z.number(),
  geohash: z.string(),
  areaName: z.string(),
  ownerId: z.string(),
  chatChannelId: z.string(),
  version: z.number(),
  role: groupRoleSchema,
  can: z.object({
    /** Edit, invite, answer requests, and remove or allow back members. */
    administer: z.boolean(),
    /** Change roles, hand the group over and delete it. */
    own: z.boolean(),
  }),
  /** These two are for admins only. */
  inviteCode: z.string().optional(),
  requestCount: z.number().optional(),
});
export type Group = z.infer<typeof groupSchema>;

/** Where a player stands with a group. */
export const groupStandingSchema = z.enum(["none", "requested", "active", "removed"]);
export type GroupStanding = z.infer<typeof groupStandingSchema>;

export const publicGroupSchema = groupCoverSchema.extend({
  id: z.string(),
  areaName: z.string(),
  standing: groupStandingSchema,
});
export type PublicGroup = z.infer<typeof publicGroupSchema>;

export const myGroupsSchema = z.object({
  items: z.array(groupSchema),
  cursor: z.null(),
  /** Public groups that I asked to join. */
  requests: z.array(publicGroupSchema),
});
export type MyGroups = z.infer<typeof myGroupsSchema>;

export const nearbyGroupSchema = publicGroupSchema.extend({ distanceKm: z.number() });
export type NearbyGroup = z.infer<typeof nearbyGroupSchema>;

export const discoverQuerySchema = z.object({
  lat: z.coerce.number().pipe(latitudeSchema),
  lng: z.coerce.number().pipe(longitudeSchema),
  radiusKm: z.coerce.number().pipe(z.literal(DISCOVER_RADII_KM, "Use 5, 25 or 50")).default(25),
  cursor: z.coerce.number().int().min(0).default(0),
});
export type DiscoverQuery = z.infer<typeof discoverQuerySchema>;
