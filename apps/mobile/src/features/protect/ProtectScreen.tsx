export function ProtectScreen(): null {
  return null;
}
