export function PagesScreen(): null {
  return null;
}
