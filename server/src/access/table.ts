import { randomUUID } from "node:crypto";
import type { ClientEvents } from "@paddlerack/core/socket";
import { gameForm } from "../testing/games";
import { leagueForm, matchForm } from "../testing/leagues";
import { ROLES, type Role, type World } from "./world";

/** Each role's answer: let through, or the status that refuses it. */
export type Rule = Record<Role, "allowed" | 401 | 403 | 404>;

const MEMBERS: Role[] = ["member", "host", "admin", "owner"];

/** Other members are told that they may not. To everybody else, there is nothing there. */
function only(...allowed: Role[]): Rule {
  const answer = (role: Role): Rule[Role] => {
    if (allowed.includes(role)) return "allowed";
    if (role === "signedOut") return 401;
    return MEMBERS.includes(role) ? 403 : 404;
  };
  return Object.fromEntries(ROLES.map((role) => [role, answer(role)])) as Rule;
}

const anybody = only(...ROLES);
const signedIn = only(...ROLES.slice(1));
const unlessRemoved: Rule = { ...signedIn, removed: 403 };
const members = only(...MEMBERS);
const admins = only("admin", "owner");
const owner = only("owner");
const host = only("host");

export interface Row {
  rule: Rule;
  /** A valid body, so that a refusal is about the caller. */
  body?: (world: World) => unknown;
  query?: (world: World) => string;
  /** Who stands for `{userId}`. */
  target?: keyof World["cast"];
  /** Succeeding uses up what it acts on, so the next caller needs a new world. */
  once?: true;
  /** It is sent no valid input or real id: getting past the session check is all that is tested. */
  sessionOnly?: true;
}

const open: Row = { rule: anybody, sessionOnly: true };
const personal: Row = { rule: signedIn, sessionOnly: true };
const draft = (): object => ({ clientId: randomUUID(), text: "Hello" });

/** Every route in the OpenAPI file needs a row here. */
export const ROUTES: Record<string, Row> = {
  "GET /health": open,
  "GET /openapi.json": open,
  "GET /config": open,
  "GET /photos/{id}": open,
  "POST /auth/session": open,

  "DELETE /auth/session": personal,
  "GET /me": personal,
  "PUT /me": personal,
  "DELETE /me": personal,
  "PUT /me/photo": personal,
  "DELETE /me/photo": personal,
  "PUT /me/push-token": personal,
  "GET /me/subscription": personal,
  "POST /me/receipts": personal,
  "GET /me/blocks": personal,
  "PUT /me/blocks/{id}": personal,
  "DELETE /me/blocks/{id}": personal,
  "GET /players/{id}": personal,
  "GET /notifications": personal,
  "POST /notifications/read": personal,

  "GET /courts": personal,
  "POST /courts": personal,
  "GET /courts/search": personal,
  "GET /courts/{id}": personal,
  "GET /courts/{id}/reviews": personal,
  "POST /courts/{id}/reviews": personal,
  "PUT /courts/{id}/favorite": personal,
  "DELETE /courts/{id}/favorite": personal,
  "GET /favorites": personal,
  "GET /geo/search": personal,
  "GET /geo/reverse": personal,
  "GET /geo/towns": personal,

  "GET /groups": personal,
  "POST /groups": personal,
  "GET /groups/discover": personal,
  "POST /groups/preview": { rule: anybody, body: ({ inviteCode }) => ({ code: inviteCode }) },
  "POST /groups/join": { rule: unlessRemoved, body: ({ inviteCode }) => ({ code: inviteCode }) },
  "GET /groups/{id}": { rule: members },
  "PATCH /groups/{id}": { rule: admins, body: () => ({ name: "Renamed" }) },
  "DELETE /groups/{id}": { rule: owner },
  "GET /groups/{id}/invite": { rule: admins },
  "PATCH /groups/{id}/invite": { rule: admins, body: () => ({ maxUses: 50 }) },
  "POST /groups/{id}/invite/regenerate": { rule: admins },
  "GET /groups/{id}/members": { rule: members },
  "PATCH /groups/{id}/members/{userId}": {
    rule: owner,
    target: "going",
    body: () => ({ role: "admin" }),
  },
  "DELETE /groups/{id}/members/{userId}": { rule: admins, target: "going", once: true },
  "PUT /groups/{id}/owner": { rule: owner, body: ({ cast }) => ({ userId: cast.going.id }) },
  "DELETE /groups/{id}/removals/{userId}": { rule: admins, target: "removed" },
  "POST /groups/{id}/requests": { rule: unlessRemoved },
  "POST /groups/{id}/requests/{userId}/approve": { rule: admins, target: "requester" },
  "DELETE /groups/{id}/requests/{userId}": { rule: admins, target: "asking", once: true },

  "POST /events": { rule: members, body: ({ groupId }) => gameForm({ groupIds: [groupId] }) },
  "GET /calendar": { rule: members, query: ({ groupId }) => `groupId=${groupId}` },
  "GET /series/preview": personal,
  "GET /events/{id}": { rule: members },
  "PATCH /events/{id}": { rule: host, body: () => ({ title: "Renamed" }) },
  "DELETE /events/{id}": { rule: host, once: true },
  "GET /events/{id}/summary": { rule: members },
  "GET /events/{id}/history": { rule: members },
  "PUT /events/{id}/rsvp": { rule: members, body: () => ({ state: "going" }) },
  "POST /events/{id}/rsvp/acknowledge": { rule: members },
  "POST /events/{id}/guests": { rule: members, body: () => ({ name: "A guest" }) },
  "POST /events/{id}/roster": { rule: host, body: () => ({ name: "A guest" }) },
  "DELETE /events/{id}/roster/{entryId}": { rule: host, once: true },
  "POST /events/{id}/roster/{entryId}/front": { rule: host },
  "GET /events/{id}/unanswered": { rule: host },
  "POST /events/{id}/nudge": { rule: host },

  "GET /channels/{id}": { rule: members },
  "GET /channels/{id}/messages": { rule: members },
  "POST /channels/{id}/messages": { rule: members, body: draft },
  "GET /channels/{id}/search": { rule: members, query: () => "q=ball" },
  "GET /channels/{id}/people": { rule: members, query: ({ cast }) => `ids=${cast.host.id}` },
  "POST /channels/{id}/read": { rule: members, body: ({ seq }) => ({ seq }) },
  "PUT /channels/{id}/mute": { rule: members, body: () => ({ muted: true }) },
  "PATCH /channels/{id}/messages/{seq}": { rule: host, body: () => ({ text: "Edited" }) },
  "DELETE /channels/{id}/messages/{seq}": { rule: only("host", "admin", "owner"), once: true },
  "PUT /channels/{id}/messages/{seq}/reaction": {
    rule: members,
    body: () => ({ emoji: "👍", on: true }),
  },
  "PUT /channels/{id}/messages/{seq}/pin": { rule: admins, body: () => ({ pinned: true }) },
  "POST /channels/{id}/messages/{seq}/report": { rule: only("member", "admin", "owner") },

  "GET /groups/{id}/leagues": { rule: members },
  "POST /leagues": {
    rule: members,
    body: ({ groupId, cast }) => leagueForm(groupId, [cast.going, cast.waiting]),
  },
  "GET /leagues/{id}": { rule: members },
  "PATCH /leagues/{id}": { rule: host, body: () => ({ status: "finished" }) },
  "DELETE /leagues/{id}": { rule: host, once: true },
  "POST /leagues/{id}/teams": {
    rule: host,
    body: ({ cast }) => ({ playerIds: [cast.waiting.id] }),
  },
  "DELETE /leagues/{id}/teams/{teamId}": { rule: host },
  "POST /leagues/{id}/matches": { rule: host, body: ({ league }) => matchForm(league) },
  "PUT /leagues/{id}/matches/{matchId}": { rule: host, body: ({ league }) => matchForm(league) },
  "DELETE /leagues/{id}/matches/{matchId}": { rule: host },
};

const rooms = ({ groupId, channelId, eventId }: World): object[] => [
  { groupId },
  { channelId },
  { eventId },
];

/** Its type makes the compiler ask for a row for every event that a client can send. */
export const SOCKET_EVENTS: Record<
  keyof ClientEvents,
  { rule: Rule; payloads: (world: World) => object[] }
> = {
  join: { rule: members, payloads: rooms },
  leave: { rule: signedIn, payloads: rooms },
  "chat.send": { rule: members, payloads: ({ channelId }) => [{ channelId, ...draft() }] },
  "chat.typing": { rule: members, payloads: ({ channelId }) => [{ channelId }] },
};
