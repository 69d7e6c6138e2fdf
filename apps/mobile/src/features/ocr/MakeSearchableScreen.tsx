export function MakeSearchableScreen(): null {
  return null;
}
