import { EMPTY_CHAT_SUMMARY } from "@paddlerack/core/chat/summary";
import type { Group } from "@paddlerack/core/groups/group";
import { act, screen, userEvent } from "@testing-library/react-native";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";
import { useLiveGroups } from "@/hooks/useLiveGroups";
import { sharePicture } from "@/lib/sharePicture";
import { GroupScreen } from "@/screens/GroupScreen";
import { GroupsScreen } from "@/screens/GroupsScreen";
import { JoinScreen } from "@/screens/JoinScreen";
import { startSession } from "@/services/session";
import { refuse, renderRoutes, server, type Call } from "@/testing";

const mockWrite = jest.fn();
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: function (folder: string, name: string) {
    return { uri: `${folder}/${name}`, write: mockWrite };
  },
}));

const CODE = "AB0D1345";
const club: Group = {
  ...EMPTY_CHAT_SUMMARY,
  id: "g1",
  name: "Dawn Dinkers",
  description: "",
  photoUrl: null,
  memberCount: 12,
  visibility: "private",
  lat: 0,
  lng: 0,
  geohash: "7zzzzz",
  areaName: "",
  ownerId: "olive",
  chatChannelId: "c1",
  version: 1,
  role: "member",
  can: { administer: false, own: false },
};
const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
const press = async (name: string) => user.press(await screen.findByRole("button", { name }));
const routes = { index: GroupsScreen, "join/[code]": JoinScreen };
let mine: Group[];

beforeEach(() => {
  mine = [];
  server.on("GET /groups", () => ({ items: mine, cursor: null, requests: [] }));
  server.on("POST /groups/preview", ({ body }: Call<{ code: string }>) =>
    body.code === CODE ? { ...club, standing: "none", groupId: null } : refuse("invalid_code"),
  );
  server.on("POST /groups/join", () => (mine.length < 2 ? club : refuse("group_limit")));
});

test("a wrong code is refused beside the field; a sloppy right one previews, then joins", async () => {
  await renderRoutes(routes);
  const field = screen.getByLabelText("Invite code or link");
  await user.paste(field, "ZZZZ-ZZZZ");
  await press("Join");
  expect(await screen.findByText("Invalid code")).toBeOnTheScreen();

  await user.paste(field, " abOd – l345 ");
  await press("Join");
  expect(await screen.findByText("12 members")).toBeOnTheScreen();
  expect(server.received("POST /groups/join")).toEqual([]);
  await press("Join group");
  expect(await screen.findByText("Route: /groups/g1")).toBeOnTheScreen();
  expect(server.received("POST /groups/join")).toEqual([{ code: CODE }]);
});

test("from a cold start with no account, the join finishes by itself after signing in", async () => {
  await renderRoutes(routes, { me: null, url: `/join/${CODE}` });
  await press("Join group");
  expect(await screen.findByText("Route: /sign-in")).toBeOnTheScreen();
  await act(() => startSession("new-token"));
  expect(await screen.findByText("Route: /groups/g1")).toBeOnTheScreen();
  expect(server.received("POST /groups/join")).toHaveLength(1);
});

test("a member who follows the link just opens the group", async () => {
  server.on("POST /groups/preview", { ...club, standing: "active", groupId: "g1" });
  await renderRoutes(routes, { url: `/join/${CODE}` });
  expect(await screen.findByText("Route: /groups/g1")).toBeOnTheScreen();
  expect(server.received("POST /groups/join")).toEqual([]);
});

test("at the free limit, the offer can be turned down, or a group left to finish the join", async () => {
  mine = ["Mixers", "Drills"].map((name) => ({ ...club, id: name, name }));
  server.on("DELETE /groups/Mixers/members/me", () => void (mine = mine.slice(1)));
  await renderRoutes(routes, { url: `/join/${CODE}` });
  await press("Join group");
  await press("Not now");
  await press("Join group");
  await press("Leave Mixers");
  await press("Leave group");
  expect(await screen.findByText("Route: /groups/g1")).toBeOnTheScreen();
});

test("an admin shares a written invitation, and the screen closes when they are removed", async () => {
  const link = `https://club.example/join/${CODE}`;
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  mine = [{ ...club, role: "admin", can: { administer: true, own: false } }];
  server.on("GET /groups/g1/invite", {
    inviteCode: CODE,
    link,
    status: "open",
    expiresAt: null,
    maxUses: null,
    uses: 0,
    joined: [],
  });
  function Watchers() {
    useLiveGroups();
    return null;
  }
  await renderRoutes(
    { "groups/[id]": GroupScreen },
    { url: "/groups/g1?tab=members&invite=1", watchers: <Watchers /> },
  );
  await press("Share invitation");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(link) });

  mine = [];
  await server.emit("group.membership", { groupId: "g1", change: "removed" });
  expect(await screen.findByText("You're not in this group")).toBeOnTheScreen();
});

test("the QR picture is shared as a PNG file", async () => {
  await sharePicture("aGVsbG8=", "invite.png");
  expect(mockWrite).toHaveBeenCalledWith("aGVsbG8=", { encoding: "base64" });
  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///cache/invite.png", {
    mimeType: "image/png",
    UTI: "public.png",
  });
});
