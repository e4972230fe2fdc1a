import { useState } from "react";
import { useCatchUp } from "./useCatchUp";

type Query = Parameters<typeof useCatchUp>[1];

/** Keeps a list that carries no version of its own in step with its game's. */
export function useRefetchOnChange(version: number, query: Query): void {
  const [fetchedAt, setFetchedAt] = useState(version);
  useCatchUp(version > fetchedAt, {
    ...query,
    refetch() {
      setFetchedAt(version);
      return query.refetch();
    },
  });
}
