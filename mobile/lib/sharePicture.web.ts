/** A browser saves the picture, to be printed or sent on. */
export async function sharePicture(pngBase64: string, fileName: string): Promise<void> {
  const link = document.createElement("a");
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = fileName;
  link.click();
}
