import { REPORT_REASONS, type ReportReason } from "@paddlerack/core/chat/inputs";
import type { ChatMessage } from "@paddlerack/core/chat/message";
import { choose, confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";
import { useReportMessageMutation, useSetBlockedMutation } from "@/slices/chatEndpoints";

const REASON_LABELS: Record<ReportReason, string> = {
  spam: "Spam",
  harassment: "Harassment or bullying",
  inappropriate: "Inappropriate content",
  other: "Something else",
};

interface SafetyActions {
  block: (userId: string, name: string) => Promise<void>;
  report: (message: ChatMessage) => Promise<void>;
}

export function useSafetyActions(): SafetyActions {
  const [setBlocked] = useSetBlockedMutation();
  const [reportMessage] = useReportMessageMutation();
  return {
    async block(userId, name) {
      const sure = await confirm({
        title: `Block ${name}?`,
        message:
          "Their messages are hidden from you in every group, and they aren't told. You can unblock them from the chat's options.",
        confirmLabel: "Block",
        destructive: true,
      });
      if (sure && (await setBlocked({ userId, blocked: true })).data)
        toast.success(`${name} is blocked`);
    },
    async report({ channelId, seq }) {
      const reason = await choose({
        title: "Report this message",
        message: "A moderator will look at it. Its author isn't told who reported it.",
        choices: REPORT_REASONS.map((value) => ({ value, label: REASON_LABELS[value] })),
      });
      if (reason && (await reportMessage({ channelId, seq, reason })).data)
        toast.success("Report sent");
    },
  };
}
