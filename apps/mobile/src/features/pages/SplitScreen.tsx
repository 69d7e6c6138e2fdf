export function SplitScreen(): null {
  return null;
}
