import { acceptedInvite } from "@/slices/acceptedInvite";
import { chatCopies } from "@/slices/chatCopies";
import { chatUnsent } from "@/slices/chatUnsent";
import { queuedWrites } from "@/slices/queuedWrites";
import { knownCourts } from "@/slices/knownCourts";
import { searchedPlace } from "@/slices/searchedPlace";
import { reminderLog } from "@/slices/reminderLog";
import { rosterNews } from "@/slices/rosterNews";
import { session } from "@/slices/session";
import { wantedLink } from "@/slices/wantedLink";
import { apiReducer, boundStoredCopies, offlineCopies } from "./offlineCopies";
import { persisted } from "./persisted";

export const reducers = {
  api: apiReducer,
  session: session.reducer,
  rosterNews: persisted(rosterNews, { throttle: 250 }),
  reminderLog: persisted(reminderLog),
  offlineCopies: persisted(offlineCopies, { transforms: [boundStoredCopies], throttle: 250 }),
  chatCopies: persisted(chatCopies, { throttle: 500 }),
  chatUnsent: persisted(chatUnsent),
  queuedWrites: persisted(queuedWrites),
  acceptedInvite: persisted(acceptedInvite),
  wantedLink: persisted(wantedLink),
  knownCourts: persisted(knownCourts, { throttle: 1000 }),
  searchedPlace: persisted(searchedPlace),
};
