import { Share } from "react-native";

/** Opens the system's share sheet. Put any link in the message: Android shares nothing else. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
