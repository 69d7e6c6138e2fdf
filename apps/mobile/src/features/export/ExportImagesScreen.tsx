export function ExportImagesScreen(): null {
  return null;
}
