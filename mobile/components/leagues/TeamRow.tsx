import type { ReactNode } from "react";
import { IconButton, ListRow } from "@/components/ui";

export function TeamRow({ name, onRemove }: { name: string; onRemove: () => void }): ReactNode {
  return (
    <ListRow
      title={name}
      trailing={<IconButton icon="close" label={`Remove ${name}`} onPress={onRemove} />}
    />
  );
}
