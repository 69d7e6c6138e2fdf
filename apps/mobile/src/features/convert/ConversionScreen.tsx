export function ConversionScreen(): null {
  return null;
}
