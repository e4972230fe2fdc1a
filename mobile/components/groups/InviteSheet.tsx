import type { Group } from "@paddlerack/core/groups/group";
import type { Invite } from "@paddlerack/core/groups/invite";
import { formatInviteCode, invitationText } from "@paddlerack/core/groups/inviteCode";
import { useRef, type ReactNode } from "react";
import { View } from "react-native";
import type Svg from "react-native-svg";
import { Button, Notice, QueryState, Sheet, Skeleton, Text } from "@/components/ui";
import { radius, space } from "@/constants/theme";
import { themedStyles } from "@/hooks/useTheme";
import { copyText } from "@/lib/copyText";
import { formatRecent } from "@/lib/dates";
import { confirm } from "@/lib/prompts";
import { sharePicture } from "@/lib/sharePicture";
import { shareText } from "@/lib/shareText";
import { toast } from "@/lib/toast";
import { useInviteQuery, useRegenerateInviteMutation } from "@/slices/groupEndpoints";
import { InviteLimitFields } from "./InviteLimitFields";
import { PlayerRow } from "./PlayerRow";
import { QrCode } from "./QrCode";

const QR_SIZE = 248;
const LATEST_JOINERS = 100;
const CLOSED_BECAUSE = { expired: "This code has expired.", usedUp: "This code is used up." };

interface Props {
  group: Group;
  open: boolean;
  onClose: () => void;
}

export function InviteSheet({ group, open, onClose }: Props): ReactNode {
  return (
    <Sheet tall open={open} onClose={onClose} title="Invite players">
      <LoadedInvite group={group} />
    </Sheet>
  );
}

function LoadedInvite({ group }: { group: Group }): ReactNode {
  const query = useInviteQuery(group.id, { refetchOnMountOrArgChange: true });
  return (
    <QueryState query={query} skeleton={<Skeleton count={1} height={360} />}>
      {(invite) => <InviteDetails group={group} invite={invite} />}
    </QueryState>
  );
}

function InviteDetails({ group, invite }: { group: Group; invite: Invite }): ReactNode {
  const styles = useStyles();
  const qr = useRef<Svg>(null);
  const [regenerateInvite, regeneration] = useRegenerateInviteMutation();
  const { inviteCode, link, status, joined } = invite;
  const shownCode = formatInviteCode(inviteCode);

  async function regenerate(): Promise<void> {
    const agreed = await confirm({
      title: "Regenerate the code?",
      message: `${shownCode}, its link and its QR code stop working at once. Current members stay.`,
      confirmLabel: "Regenerate",
      destructive: true,
    });
    if (agreed && !(await regenerateInvite({ groupId: group.id })).error) {
      toast.success("New code ready");
    }
  }

  return (
    <>
      {status !== "open" && (
        <Notice
          tone="warning"
          message={`${CLOSED_BECAUSE[status]} Change its limits below, or regenerate it.`}
        />
      )}
      <View style={styles.ticket}>
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.qr}>
          <QrCode ref={qr} text={link} size={QR_SIZE} />
        </View>
        <Text variant="display" selectable maxFontSizeMultiplier={1.1} style={styles.code}>
          {shownCode}
        </Text>
        <Text variant="meta" tone="secondary" center>
          Anyone with this code or link joins {group.name} right away.
        </Text>
      </View>

      <Button
        label="Share invitation"
        icon="share-outline"
        onPress={() => shareText(invitationText(group.name, link, inviteCode))}
      />
      <View style={styles.row}>
        <Button
          small
          variant="tonal"
          label="Copy code"
          style={styles.grow}
          onPress={() => copyText(shownCode, "Code copied")}
        />
        <Button
          small
          variant="tonal"
          label="Copy link"
          style={styles.grow}
          onPress={() => copyText(link, "Link copied")}
        />
        <Button
          small
          variant="tonal"
          label="Share QR"
          style={styles.grow}
          onPress={() =>
            qr.current?.toDataURL((png) => sharePicture(png, `invite-${shownCode}.png`))
          }
        />
      </View>

      <View style={styles.section}>
        <InviteLimitFields groupId={group.id} invite={invite} />
        <Button
          variant="danger"
          icon="refresh"
          label="Regenerate code"
          busy={regeneration.isLoading}
          onPress={regenerate}
        />
      </View>

      <View style={styles.section}>
        <Text variant="heading" role="heading">
          Joined with this code ({joined.length})
        </Text>
        <View>
          {joined.length === 0 && <Text tone="secondary">Players appear here as they join.</Text>}
          {joined.slice(0, LATEST_JOINERS).map((player) => (
            <PlayerRow key={player.userId} player={player} subtitle={formatRecent(player.at)} />
          ))}
          {joined.length > LATEST_JOINERS && (
            <Text tone="secondary">And {joined.length - LATEST_JOINERS} earlier.</Text>
          )}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  ticket: {
    alignItems: "center",
    gap: space.xs,
    padding: space.gutter,
    borderRadius: radius.hero,
    backgroundColor: tones.accent.fill,
  },
  qr: { marginBottom: space.sm, borderRadius: radius.card, overflow: "hidden" },
  code: { letterSpacing: 3 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  grow: { flexGrow: 1 },
  section: {
    gap: space.md,
    paddingTop: space.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
