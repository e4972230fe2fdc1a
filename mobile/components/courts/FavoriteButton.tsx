import type { Court } from "@paddlerack/core/courts/court";
import { useRef, useState, type ReactNode } from "react";
import { IconButton } from "@/components/ui";
import { useQueuedWrites } from "@/hooks/useQueuedWrites";
import { haptics } from "@/lib/haptics";
import { submitWrite } from "@/services/writeQueue";
import { courtReceived } from "@/slices/knownCourts";
import { useAppDispatch } from "@/store/hooks";

export function FavoriteButton({ court }: { court: Court }): ReactNode {
  const dispatch = useAppDispatch();
  const url = `/courts/${court.id}/favorite`;
  const unsent = useQueuedWrites((write) => write.url === url && !write.failure).at(-1);
  const [tapped, setTapped] = useState<boolean>();
  // Quick taps are sent one after another, so that the last one wins.
  const sending = useRef(Promise.resolve());
  const favorite = tapped ?? (unsent ? unsent.method === "PUT" : court.favorite);

  const send = async (wanted: boolean): Promise<void> => {
    const { status } = await submitWrite({
      label: `${wanted ? "Favourite" : "Remove favourite"}: ${court.name}`,
      method: wanted ? "PUT" : "DELETE",
      url,
      tags: ["Court"],
    });
    if (status === "refused") setTapped(undefined);
    else dispatch(courtReceived({ ...court, favorite: wanted }));
  };

  return (
    <IconButton
      role="checkbox"
      aria-checked={favorite}
      label="Favourite"
      variant="glass"
      icon={favorite ? "heart" : "heart-outline"}
      onPress={() => {
        haptics.selection();
        setTapped(!favorite);
        sending.current = sending.current.then(() => send(!favorite));
      }}
    />
  );
}
