export function ReduceSizeScreen(): null {
  return null;
}
