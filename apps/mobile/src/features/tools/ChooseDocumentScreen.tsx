export function ChooseDocumentScreen(): null {
  return null;
}
