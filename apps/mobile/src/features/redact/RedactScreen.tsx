export function RedactScreen(): null {
  return null;
}
