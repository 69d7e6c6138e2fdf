export function FillFormScreen(): null {
  return null;
}
