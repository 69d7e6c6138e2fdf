export function ImageArrangeScreen(): null {
  return null;
}
