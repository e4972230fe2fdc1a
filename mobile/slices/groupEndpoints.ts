import type { Page } from "@paddlerack/core/fields";
import type {
  DiscoverQuery,
  Group,
  GroupRole,
  MyGroups,
  NearbyGroup,
  PublicGroup,
} from "@paddlerack/core/groups/group";
import type { Invite, InviteLimits, InvitePreview } from "@paddlerack/core/groups/invite";
import type { MemberList } from "@paddlerack/core/groups/member";
import { api } from "@/slices/api";
import { skipOfflineCopy } from "@/store/offlineCopies";

interface Target {
  groupId: string;
  userId: string;
}

type GroupTag = "MyGroups" | "NearbyGroups" | { type: "Group"; id: string };

function forGroup(_result: unknown, _error: unknown, id: string): GroupTag[] {
  return [{ type: "Group", id }];
}

function afterChange(_result: unknown, _error: unknown, change: { groupId: string }): GroupTag[] {
  return [{ type: "Group", id: change.groupId }, "MyGroups", "NearbyGroups"];
}

export const groupEndpoints = api
  .enhanceEndpoints({ addTagTypes: ["MyGroups", "Group", "NearbyGroups"] })
  .injectEndpoints({
    endpoints: (build) => ({
      /** The one copy of each of my groups: `useGroup` reads from it too. */
      myGroups: build.query<MyGroups, undefined>({
        query: () => "/groups",
        providesTags: ["MyGroups"],
      }),
      members: build.query<MemberList, string>({
        query: (groupId) => `/groups/${groupId}/members`,
        providesTags: forGroup,
      }),
      nearbyGroups: build.infiniteQuery<Page<NearbyGroup>, Omit<DiscoverQuery, "cursor">, string>({
        infiniteQueryOptions: { initialPageParam: "0", getNextPageParam: (page) => page.cursor },
        query: ({ queryArg, pageParam }) => ({
          url: "/groups/discover",
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ["NearbyGroups"],
      }),
      deleteGroup: build.mutation<object, { groupId: string }>({
        query: ({ groupId }) => ({ method: "DELETE", url: `/groups/${groupId}` }),
        invalidatesTags: ["MyGroups", "NearbyGroups"],
      }),

      invite: build.query<Invite, string>({
        query: (groupId) => `/groups/${groupId}/invite`,
        providesTags: forGroup,
      }),
      limitInvite: build.mutation<Invite, { groupId: string } & InviteLimits>({
        query: ({ groupId, ...body }) => ({
          method: "PATCH",
          url: `/groups/${groupId}/invite`,
          body,
        }),
        invalidatesTags: afterChange,
      }),
      regenerateInvite: build.mutation<Invite, { groupId: string }>({
        query: ({ groupId }) => ({ method: "POST", url: `/groups/${groupId}/invite/regenerate` }),
        invalidatesTags: afterChange,
      }),
      invitePreview: build.query<InvitePreview, { code: string; viewerId?: string }>({
        query: ({ code }) => ({ method: "POST", url: "/groups/preview", body: { code } }),
        keepUnusedDataFor: 5,
      }),
      joinByCode: build.mutation<Group, string>({
        query: (code) => ({ method: "POST", url: "/groups/join", body: { code } }),
        invalidatesTags: ["MyGroups", "NearbyGroups"],
        extraOptions: { quiet: ["group_limit"] },
      }),

      askToJoin: build.mutation<PublicGroup, string>({
        query: (groupId) => ({ method: "POST", url: `/groups/${groupId}/requests` }),
        invalidatesTags: ["MyGroups", "NearbyGroups"],
        extraOptions: { quiet: ["group_limit"] },
      }),
      approveRequest: build.mutation<object, Target>({
        query: ({ groupId, userId }) => ({
          method: "POST",
          url: `/groups/${groupId}/requests/${userId}/approve`,
        }),
        invalidatesTags: afterChange,
      }),
      endRequest: build.mutation<object, Target>({
        query: ({ groupId, userId }) => ({
          method: "DELETE",
          url: `/groups/${groupId}/requests/${userId}`,
        }),
        invalidatesTags: afterChange,
      }),

      endMembership: build.mutation<object, Target & { successorId?: string }>({
        query: ({ groupId, userId, successorId }) => ({
          method: "DELETE",
          url: `/groups/${groupId}/members/${userId}`,
          params: { successorId },
        }),
        invalidatesTags: afterChange,
      }),
      changeRole: build.mutation<object, Target & { role: GroupRole }>({
        query: ({ groupId, userId, role }) => ({
          method: "PATCH",
          url: `/groups/${groupId}/members/${userId}`,
          body: { role },
        }),
        invalidatesTags: afterChange,
      }),
      handOver: build.mutation<object, Target>({
        query: ({ groupId, userId }) => ({
          method: "PUT",
          url: `/groups/${groupId}/owner`,
          body: { userId },
        }),
        invalidatesTags: afterChange,
      }),
      allowBack: build.mutation<object, Target>({
        query: ({ groupId, userId }) => ({
          method: "DELETE",
          url: `/groups/${groupId}/removals/${userId}`,
        }),
        invalidatesTags: afterChange,
      }),
    }),
  });

skipOfflineCopy("invitePreview");

/** Shows a group that was just joined or saved, without waiting for the list to be fetched. */
export function groupReceived(
  group: Group,
): ReturnType<typeof groupEndpoints.util.updateQueryData> {
  return groupEndpoints.util.updateQueryData("myGroups", undefined, (mine) => {
    const index = mine.items.findIndex(({ id }) => id === group.id);
    if (index === -1) mine.items.unshift(group);
    else mine.items[index] = group;
  });
}

export const {
  useMyGroupsQuery,
  useMembersQuery,
  useNearbyGroupsInfiniteQuery,
  useDeleteGroupMutation,
  useInviteQuery,
  useLimitInviteMutation,
  useRegenerateInviteMutation,
  useInvitePreviewQuery,
  useLazyInvitePreviewQuery,
  useJoinByCodeMutation,
  useAskToJoinMutation,
  useApproveRequestMutation,
  useEndRequestMutation,
  useEndMembershipMutation,
  useChangeRoleMutation,
  useHandOverMutation,
  useAllowBackMutation,
} = groupEndpoints;
