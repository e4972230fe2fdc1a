import { DISCOVER_RADII_KM, type DiscoverQuery } from "@paddlerack/core/groups/group";
import { roundToArea } from "@paddlerack/core/groups/homeArea";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState, type ReactNode } from "react";
import { BlankState, Button, Card, ChipGroup, QueryState, Skeleton } from "@/components/ui";
import { useDeviceLocation } from "@/hooks/useDeviceLocation";
import { useNearbyGroupsInfiniteQuery } from "@/slices/groupEndpoints";
import { AreaField, type Area } from "./AreaField";
import { PublicGroupCard } from "./PublicGroupCard";

const RADII = DISCOVER_RADII_KM.map((value) => ({ value, label: `${value} km` }));

export function NearbyGroupList(): ReactNode {
  const { point, status, locate } = useDeviceLocation();
  const [area, setArea] = useState<Area>();
  const [radiusKm, setRadiusKm] = useState<DiscoverQuery["radiusKm"]>(25);
  const center = area ?? point;
  const query = useNearbyGroupsInfiniteQuery(
    center ? { ...roundToArea(center), radiusKm } : skipToken,
  );
  const skeleton = <Skeleton count={2} height={220} />;

  useEffect(() => {
    if (status === "unasked") void locate();
  }, [status, locate]);

  return (
    <>
      <Card>
        <AreaField
          label="Near"
          text={center ? area?.areaName || "My location" : undefined}
          onChange={setArea}
        />
        <ChipGroup
          label="Within"
          hideLabel
          options={RADII}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </Card>
      {center ? (
        <QueryState query={query} skeleton={skeleton}>
          {({ pages }) => {
            const groups = pages.flatMap((page) => page.items);
            return groups.length > 0 ? (
              groups.map((group) => <PublicGroupCard key={group.id} group={group} />)
            ) : (
              <BlankState
                icon="compass-outline"
                title={`No public groups within ${radiusKm} km`}
                message="Look further out, or start the first one here."
              />
            );
          }}
        </QueryState>
      ) : status === "off" ? (
        <BlankState
          icon="location-outline"
          title="Location off"
          message="Choose an area above to see the groups around it."
        />
      ) : (
        skeleton
      )}
      {query.hasNextPage && (
        <Button
          variant="tonal"
          label="Show more"
          busy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
