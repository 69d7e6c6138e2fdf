import { AppError } from '@paperdesk/contracts';

/** A crop property of a shape, a control word, an escaped character or a brace. */
const TOKEN_PATTERN =
  /\\sn\s+(cropFrom\w+)\s*\}\s*\{\s*\\sv\s+(-?\d+)|\\([a-zA-Z]+)(-?\d+)? ?|\\.|[{}]/g;
/** These two limits bound the memory of the groups. */
const MAX_GROUP_DEPTH = 1_000;
const MAX_PICTURE_COUNT = 10_000;

export interface RtfGroup {
  /** The parameters of the group's own control words, and its `cropFrom` properties, by name. */
  values: Map<string, number>;
  /** The offset of the text that follows the group's last control word or subgroup. */
  textStart: number;
  /** The offset of the closing brace, or 0 if there is none. */
  textEnd: number;
  /** True while `\v` (hidden text) is in effect, which a subgroup inherits. */
  isHidden: boolean;
}

export interface RtfPicture {
  picture: RtfGroup;
  /** From the outermost to the innermost. */
  ancestors: RtfGroup[];
}

/** Returns the last of `groups` that has one of `controlWords`. */
export function findGroup(groups: RtfGroup[], controlWords: string[]): RtfGroup | undefined {
  return groups.findLast(({ values }) => controlWords.some((word) => values.has(word)));
}

/** Returns the `\pict` groups in document order. Throws `unsupported` or `too_large`. */
export function listPictures(rtf: string): RtfPicture[] {
  const pictures: RtfPicture[] = [];
  const openGroups: RtfGroup[] = [];
  const pattern = new RegExp(TOKEN_PATTERN);
  for (let match = pattern.exec(rtf); match !== null; match = pattern.exec(rtf)) {
    const [token, propertyName, propertyValue, controlWord, parameter = ''] = match;
    if (token === '{') {
      const isHidden = openGroups.at(-1)?.isHidden ?? false;
      const depth = openGroups.push({ values: new Map(), textStart: 0, textEnd: 0, isHidden });
      if (depth > MAX_GROUP_DEPTH) throw new AppError('unsupported', `RTF group depth is ${depth}`);
    } else if (token === '}') {
      const closedGroup = openGroups.pop();
      if (closedGroup) closedGroup.textEnd = match.index;
    } else if (propertyName) {
      findGroup(openGroups, ['pict', 'shp'])?.values.set(propertyName, Number(propertyValue));
    }
    const group = openGroups.at(-1);
    if (!group) continue;
    if (controlWord === 'pict') {
      const count = pictures.push({ picture: group, ancestors: openGroups.slice(0, -1) });
      if (count > MAX_PICTURE_COUNT) throw new AppError('too_large', `RTF has ${count} pictures`);
    }
    if (controlWord === 'bin') pattern.lastIndex += Math.max(0, Number(parameter));
    if (controlWord === 'v') group.isHidden = parameter !== '0';
    if (controlWord === 'plain') group.isHidden = false;
    if (controlWord) group.values.set(controlWord, Number(parameter));
    group.textStart = pattern.lastIndex;
  }
  return pictures;
}
