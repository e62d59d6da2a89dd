import type { PreliminaryWarning, Warning, WarningLevel, ZoneGroup } from '@/domain/warnings/warningStatus';

/** 중대경보 precedes 경보, which is its suffix. */
const LEVEL_SUFFIXES: [string, WarningLevel][] = [
  ['중대경보', 'emergency'],
  ['경보', 'warning'],
  ['주의보', 'advisory'],
];

const NONE_PATTERN = /^\s*o\s*없\s*음\s*$/;
/** An entry starts with a bullet or a number. Any other line continues the previous one. */
const ENTRY_SEPARATOR = /[\r\n]\s*(?=o|\(\d+\))/;
/** The label of a preliminary warning can hold a time such as `06:00`. */
const BULLET_PATTERN = /^o\s*((?:\d:\d|[^:])+):([^:]+)$/;
const PRELIMINARY_HEADING_PATTERN = /^\(\d+\)\s*(\S.*?)\s*예비특보$/;
const ZONE_GROUP_PATTERN = /^([^()]+)(?:\((.+)\))?$/;
const EXCLUSION_SUFFIX = /\s*제외\s*$/;

function splitEntries(text: string): string[] {
  return text.split(ENTRY_SEPARATOR).map((entry) => entry.replace(/\s+/g, ' ').trim());
}

/** Splits at the commas outside parentheses. Returns null for unbalanced parentheses or an empty item. */
function splitList(text: string): string[] | null {
  const items: string[] = [];
  let depth = 0;
  let start = 0;
  for (let index = 0; index < text.length; index++) {
    if (text[index] === '(') depth++;
    if (text[index] === ')') depth--;
    if (depth < 0) return null;
    if (text[index] === ',' && depth === 0) {
      items.push(text.slice(start, index).trim());
      start = index + 1;
    }
  }
  items.push(text.slice(start).trim());
  return depth === 0 && !items.includes('') ? items : null;
}

/** Only a 제외 that ends the outer list excludes. A nested one is part of a name: `부안(위도면 제외)`. */
function parseZoneGroup(text: string): ZoneGroup | null {
  const [, regionName, list] = ZONE_GROUP_PATTERN.exec(text) ?? [];
  if (!regionName) return null;
  const zoneNames = list ? splitList(list.replace(EXCLUSION_SUFFIX, '')) : [];
  const isExclusion = EXCLUSION_SUFFIX.test(list ?? '');
  return zoneNames && { regionName: regionName.trim(), zoneNames, isExclusion };
}

/** Parses `o <label> : <zone groups>`. */
function parseBullet(entry: string): { label: string; zoneGroups: ZoneGroup[] } | null {
  const [, label = '', list = ''] = BULLET_PATTERN.exec(entry) ?? [];
  const zoneGroups = splitList(list)?.map(parseZoneGroup);
  if (!label.trim() || !zoneGroups?.every((group) => group !== null)) return null;
  return { label: label.trim(), zoneGroups };
}

function parseWarning(entry: string): Warning | null {
  const bullet = parseBullet(entry);
  if (!bullet) return null;
  const name = bullet.label.replace(/\s/g, '');
  const [suffix = '', level = null] = LEVEL_SUFFIXES.find(([text]) => name.endsWith(text)) ?? [];
  return { name, hazard: name.slice(0, name.length - suffix.length), level, zoneGroups: bullet.zoneGroups };
}

/** Parses the field `t6`, which has one bullet for each hazard and level. Returns null if any part is unreadable. */
export function parseWarningText(text: string): Warning[] | null {
  if (NONE_PATTERN.test(text)) return [];
  const warnings = splitEntries(text).map(parseWarning);
  return warnings.every((warning) => warning !== null) ? warnings : null;
}

/**
 * Parses the field `t7`, which has a heading such as `(1) 강풍 예비특보` for each hazard and a bullet for each
 * period. Returns null if any part is unreadable.
 */
export function parsePreliminaryText(text: string): PreliminaryWarning[] | null {
  if (NONE_PATTERN.test(text)) return [];
  const warnings: PreliminaryWarning[] = [];
  let hazard: string | undefined;
  for (const entry of splitEntries(text)) {
    const heading = PRELIMINARY_HEADING_PATTERN.exec(entry);
    if (heading) {
      hazard = heading[1];
      continue;
    }
    const bullet = parseBullet(entry);
    if (!hazard || !bullet) return null;
    warnings.push({ hazard, period: bullet.label, zoneGroups: bullet.zoneGroups });
  }
  return warnings.length > 0 ? warnings : null;
}
