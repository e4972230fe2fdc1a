import type { Player } from "@paddlerack/core/accounts/user";
import type { ReactNode } from "react";
import { Avatar, ListRow } from "@/components/ui";

interface Props {
  player: Player;
  subtitle: string;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function PlayerRow({ player: { displayName, photoUrl }, ...row }: Props): ReactNode {
  return (
    <ListRow
      title={displayName}
      leading={<Avatar name={displayName} photoUrl={photoUrl} />}
      {...row}
    />
  );
}
