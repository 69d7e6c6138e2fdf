/** Returns a copy of `set` without `member` if it has it, and with `member` last otherwise. */
export function toggleMember<Member>(set: ReadonlySet<Member>, member: Member): Set<Member> {
  const newSet = new Set(set);
  if (!newSet.delete(member)) newSet.add(member);
  return newSet;
}
