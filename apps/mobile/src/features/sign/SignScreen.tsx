export function SignScreen(): null {
  return null;
}
