export function SignaturePadScreen(): null {
  return null;
}
