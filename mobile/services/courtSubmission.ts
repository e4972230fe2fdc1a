import { COURT_LIMITS, type Court, type CourtFields } from "@paddlerack/core/courts/court";
import { distanceMeters, nearestFirst } from "@paddlerack/core/places/distance";
import { distanceText } from "@/lib/courtText";
import { confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { courtReceived } from "@/slices/knownCourts";
import { store } from "@/store";
import { submitWrite } from "./writeQueue";

interface Attempt {
  clientId: string;
  /** The refused write that this one mends. */
  replaces?: string;
}

function confirmDistinct(fields: CourtFields, listed: Court): Promise<boolean> {
  return confirm({
    title: "Possible duplicate",
    message: `${listed.name} is already listed, ${distanceText(distanceMeters(fields, listed))} from your pin.`,
    confirmLabel: "Submit anyway",
    cancelLabel: "Go back",
  });
}

async function send(fields: CourtFields, attempt: Attempt, neighbour?: Court): Promise<boolean> {
  if (neighbour && !(await confirmDistinct(fields, neighbour))) return false;
  const outcome = await submitWrite<Court>(
    {
      label: `New court: ${fields.name}`,
      method: "POST",
      url: "/courts",
      body: { ...fields, clientId: attempt.clientId, allowDuplicate: neighbour !== undefined },
      tags: ["Court"],
      mendRoute: "/courts/new",
    },
    { quiet: ["possible_duplicate"], replaces: attempt.replaces },
  );
  if (outcome.status === "refused") {
    const [listed] = (outcome.failure.details?.courts ?? []) as Court[];
    return listed !== undefined && send(fields, attempt, listed);
  }
  if (outcome.status === "saved") {
    store.dispatch(courtReceived(outcome.data));
    toast.success("Court submitted", { detail: "Others will see it once it's approved." });
  }
  return true;
}

/** True once the court is saved or queued. Known courts are checked first, which works offline. */
export function submitCourt(fields: CourtFields, attempt: Attempt): Promise<boolean> {
  const [nearest] = nearestFirst(store.getState().knownCourts.courts, fields);
  const isClose = nearest && distanceMeters(fields, nearest) <= COURT_LIMITS.duplicateMeters;
  return send(fields, attempt, isClose ? nearest : undefined);
}
