const UTF16_BYTE_ORDER_MARK = '\xFE\xFF';

function appendNumber(name: string, number: number): string {
  const suffix = `_${number}`;
  return name + (name.startsWith(UTF16_BYTE_ORDER_MARK) ? suffix.replace(/./g, '\0$&') : suffix);
}

/**
 * Adds `names`, which are text or byte strings, to `usedNames`. Returns the replacement for each
 * name that was already there: "name_2", "name_3" and so on.
 */
export function reserveNames(names: Iterable<string>, usedNames: Set<string>): Map<string, string> {
  const distinctNames = [...new Set(names)];
  const collidingNames = distinctNames.filter((name) => usedNames.has(name));
  for (const name of distinctNames) usedNames.add(name);

  const renames = new Map<string, string>();
  for (const name of collidingNames) {
    let newName = name;
    for (let number = 2; usedNames.has(newName); number++) newName = appendNumber(name, number);
    usedNames.add(newName);
    renames.set(name, newName);
  }
  return renames;
}
