import {
  PHOTO_MAX_BASE64_LENGTH,
  PHOTO_MAX_SIDE,
  PHOTO_QUALITIES,
  type PhotoUpload,
} from "@paddlerack/core/photos/photo";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { openSettings } from "expo-linking";
import { confirm } from "@/lib/prompts";
import { toast } from "@/lib/toast";

export interface PickedPhoto extends PhotoUpload {
  /** For showing it before it is uploaded. */
  uri: string;
}

export type PhotoSource = "library" | "camera";

export function photoDataUri({ base64 }: PhotoUpload): string {
  return `data:image/jpeg;base64,${base64}`;
}

async function compress(uri: string): Promise<PickedPhoto> {
  // Measured once decoded: the picker's sizes may be 0, or from before the photo is turned upright.
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > PHOTO_MAX_SIDE) {
    const longSide = image.width > image.height ? "width" : "height";
    image = await context.resize({ [longSide]: PHOTO_MAX_SIDE }).renderAsync();
  }
  for (const quality of PHOTO_QUALITIES) {
    const options = { format: SaveFormat.JPEG, compress: quality, base64: true };
    const { base64 } = await image.saveAsync(options);
    if (base64 && base64.length < PHOTO_MAX_BASE64_LENGTH) {
      return { base64, uri: photoDataUri({ base64 }) };
    }
  }
  throw new Error("The photo is too large at every quality");
}

async function shoot(options: ImagePicker.ImagePickerOptions): Promise<string | undefined> {
  if ((await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return (await ImagePicker.launchCameraAsync(options)).assets?.[0]?.uri;
  }
  toast.info("Camera access is off", {
    action: { label: "Settings", onPress: () => void openSettings() },
  });
  return undefined;
}

async function browse(options: ImagePicker.ImagePickerOptions): Promise<string | undefined> {
  if ((await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    return (await ImagePicker.launchImageLibraryAsync(options)).assets?.[0]?.uri;
  }
  const wantsCamera = await confirm({
    title: "Photo access is off",
    message: "You can take a new photo instead, or add one later.",
    confirmLabel: "Use the camera",
    cancelLabel: "Skip",
  });
  return wantsCamera ? shoot(options) : undefined;
}

/** Gives a JPEG within the upload limits, or nothing if the user backs out or it can't be read. */
export async function pickPhoto(
  source: PhotoSource,
  { square }: { square: boolean },
): Promise<PickedPhoto | undefined> {
  const options = square ? { allowsEditing: true, aspect: [1, 1] as [number, number] } : {};
  try {
    const uri = await (source === "camera" ? shoot : browse)(options);
    return uri === undefined ? undefined : await compress(uri);
  } catch {
    toast.error("That photo couldn't be used. Try another.");
    return undefined;
  }
}
