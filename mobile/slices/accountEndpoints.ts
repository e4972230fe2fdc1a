import type { ProfileForm } from "@paddlerack/core/accounts/profile";
import type { SignedIn, SignInProof } from "@paddlerack/core/accounts/session";
import type { Player, User } from "@paddlerack/core/accounts/user";
import { api } from "./api";

export const accountEndpoints = api.injectEndpoints({
  endpoints: (build) => ({
    createSession: build.mutation<SignedIn, SignInProof>({
      query: (body) => ({ method: "POST", url: "/auth/session", body }),
    }),
    finishSetup: build.mutation<User, ProfileForm>({
      query: (body) => ({ method: "PUT", url: "/me", body }),
    }),
    deleteAccount: build.mutation<User, undefined>({
      query: () => ({ method: "DELETE", url: "/me" }),
    }),
    player: build.query<Player, string>({ query: (id) => `/players/${encodeURIComponent(id)}` }),
  }),
});

export const { useDeleteAccountMutation, useFinishSetupMutation, usePlayerQuery } =
  accountEndpoints;
