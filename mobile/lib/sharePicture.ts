import { File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";

export async function sharePicture(pngBase64: string, fileName: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.write(pngBase64, { encoding: "base64" });
  await Sharing.shareAsync(file.uri, { mimeType: "image/png", UTI: "public.png" });
}
