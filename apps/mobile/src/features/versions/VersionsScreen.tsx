export function VersionsScreen(): null {
  return null;
}
