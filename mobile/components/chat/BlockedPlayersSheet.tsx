import type { ReactNode } from "react";
import { Avatar, BlankState, Button, ListRow, QueryState, Sheet } from "@/components/ui";
import { useBlockedPlayersQuery, useSetBlockedMutation } from "@/slices/chatEndpoints";

export function BlockedPlayersSheet({
  open,
  onClose,
}: {
  open: boolean;
  onClose: () => void;
}): ReactNode {
  const query = useBlockedPlayersQuery(undefined);
  const [setBlocked, { isLoading, originalArgs }] = useSetBlockedMutation();
  return (
    <Sheet open={open} onClose={onClose} title="Blocked players">
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <BlankState
              compact
              icon="ban-outline"
              title="Nobody is blocked"
              message="To block someone, press and hold one of their messages."
            />
          ) : (
            items.map(({ userId, displayName, photoUrl }) => (
              <ListRow
                key={userId}
                title={displayName}
                leading={<Avatar name={displayName} photoUrl={photoUrl} />}
                trailing={
                  <Button
                    small
                    variant="tonal"
                    label="Unblock"
                    aria-label={`Unblock ${displayName}`}
                    busy={isLoading && originalArgs?.userId === userId}
                    onPress={() => void setBlocked({ userId, blocked: false })}
                  />
                }
              />
            ))
          )
        }
      </QueryState>
    </Sheet>
  );
}
