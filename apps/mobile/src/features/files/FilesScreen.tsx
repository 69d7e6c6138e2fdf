export function FilesScreen(): null {
  return null;
}
