import type { ReactNode } from "react";
import { space } from "@/constants/theme";
import { failureOf, isGone, isUnreachable } from "@/lib/failure";
import { BlankState } from "./BlankState";
import { Skeleton } from "./Skeleton";

interface Props<Data> {
  /** The result of a query hook. */
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown when the thing was removed or is closed to this user. */
  gone?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Content if there is any, even a saved copy; else the failure with Retry; else a skeleton. */
export function QueryState<Data>({ query, skeleton, gone, children }: Props<Data>): ReactNode {
  const failure = query.error === undefined ? undefined : failureOf(query.error);
  if (failure && isGone(failure)) {
    return (
      gone ?? <BlankState icon="search-outline" title="Not available" message={failure.message} />
    );
  }
  if (query.currentData !== undefined) return children(query.currentData);
  if (!failure) return skeleton ?? <Skeleton style={{ padding: space.gutter }} />;
  return (
    <BlankState
      icon={isUnreachable(failure) ? "cloud-offline-outline" : "alert-circle-outline"}
      title="Couldn't load this"
      message={failure.message}
      action={{ label: "Retry", busy: query.isFetching, onPress: () => void query.refetch() }}
    />
  );
}
