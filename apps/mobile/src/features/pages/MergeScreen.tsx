export function MergeScreen(): null {
  return null;
}
