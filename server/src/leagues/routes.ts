import { idParamsSchema, idSchema, pageSchema } from "@paddlerack/core/fields";
import { matchFormSchema, newLeagueSchema, newTeamSchema } from "@paddlerack/core/leagues/forms";
import {
  leagueSchema,
  leagueStatusSchema,
  leagueSummarySchema,
  matchSchema,
  type League,
} from "@paddlerack/core/leagues/league";
import * as z from "zod";
import type { Context } from "../platform/context";
import type { Api } from "../platform/http/api";
import { transact, type Unit } from "../platform/transaction";
import type { LeagueCall } from "./access";
import { deleteLeague, setLeagueStatus, startLeague } from "./lifecycle";
import { addMatch, correctMatch, deleteMatch } from "./matches";
import { addTeam, removeTeam } from "./teams";
import { readGroupLeagues, readLeague } from "./views";

interface LeagueRequest {
  session: { userId: string };
  params: { id: string };
}

const callOf = ({ session, params }: LeagueRequest): LeagueCall => ({
  userId: session.userId,
  leagueId: params.id,
});

const params = idParamsSchema;
const matchParams = params.extend({ matchId: idSchema });
const response = { 200: leagueSchema };

export function leagueRoutes(api: Api, context: Context): void {
  async function change(
    request: LeagueRequest,
    work: (unit: Unit, call: LeagueCall) => Promise<void>,
  ): Promise<League> {
    await transact(context, (unit) => work(unit, callOf(request)));
    return readLeague(context.db, callOf(request));
  }

  api.get(
    "/groups/:id/leagues",
    {
      schema: {
        summary: "A group's leagues, active ones first",
        params,
        response: { 200: pageSchema(leagueSummarySchema) },
      },
    },
    async (request) => ({
      items: await readGroupLeagues(context.db, request.session.userId, request.params.id),
      cursor: null,
    }),
  );

  api.post(
    "/leagues",
    { schema: { summary: "Start a league (Pro)", body: newLeagueSchema, response } },
    async ({ session: { userId }, body }) => {
      const leagueId = await transact(context, (unit) => startLeague(unit, userId, body));
      return readLeague(context.db, { userId, leagueId });
    },
  );

  api.get(
    "/leagues/:id",
    { schema: { summary: "A league with its teams, standings and matches", params, response } },
    (request) => readLeague(context.db, callOf(request)),
  );

  api.patch(
    "/leagues/:id",
    {
      schema: {
        summary: "Finish or reopen a league",
        params,
        body: z.object({ status: leagueStatusSchema }),
        response,
      },
    },
    (request) => change(request, (unit, call) => setLeagueStatus(unit, call, request.body.status)),
  );

  api.delete(
    "/leagues/:id",
    { schema: { summary: "Delete a league", params } },
    async (request) => {
      await transact(context, (unit) => deleteLeague(unit, callOf(request)));
      return {};
    },
  );

  api.post(
    "/leagues/:id/teams",
    { schema: { summary: "Add a participant", params, body: newTeamSchema, response } },
    (request) => change(request, (unit, call) => addTeam(unit, call, request.body)),
  );

  api.delete(
    "/leagues/:id/teams/:teamId",
    {
      schema: {
        summary: "Remove a participant who has no matches",
        params: params.extend({ teamId: idSchema }),
        response,
      },
    },
    (request) => change(request, (unit, call) => removeTeam(unit, call, request.params.teamId)),
  );

  api.post(
    "/leagues/:id/matches",
    {
      schema: {
        summary: "Enter a match",
        params,
        body: matchFormSchema,
        response: { 200: matchSchema },
      },
    },
    (request) => transact(context, (unit) => addMatch(unit, callOf(request), request.body)),
  );

  api.put(
    "/leagues/:id/matches/:matchId",
    {
      schema: {
        summary: "Correct a match",
        params: matchParams,
        body: matchFormSchema,
        response: { 200: matchSchema },
      },
    },
    (request) =>
      transact(context, (unit) =>
        correctMatch(unit, callOf(request), request.params.matchId, request.body),
      ),
  );

  api.delete(
    "/leagues/:id/matches/:matchId",
    { schema: { summary: "Delete a match", params: matchParams, response } },
    (request) => change(request, (unit, call) => deleteMatch(unit, call, request.params.matchId)),
  );
}
