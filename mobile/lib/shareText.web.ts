import { copyText } from "./copyText";

export async function shareText(message: string): Promise<void> {
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === "AbortError";
    if (!dismissed) await copyText(message, "Copied. Paste it anywhere to share.");
  }
}
