export interface Digits {
  whole: string;
  fraction: string;
}

const GROUP_SEPARATOR = /[.,\s'’]/;

/** The decimal mark is the last mark, unless that mark is repeated and so groups thousands. */
function findDecimalMark(text: string): number {
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  return text.indexOf(text.charAt(last)) === last ? last : -1;
}

function joinGroups(text: string): string | null {
  if (/^\d*$/.test(text)) return text;
  const [first = '', ...rest] = text.split(GROUP_SEPARATOR);
  const separators = new Set(text.replace(/\s/g, ' ').replace(/\d/g, ''));
  const isProper =
    separators.size === 1 &&
    /^[1-9]\d{0,2}$/.test(first) &&
    rest.every((group) => /^\d{3}$/.test(group));
  return isProper ? first + rest.join('') : null;
}

/** Splits an unsigned number at its decimal mark, or gives null if the text is not a number. */
export function splitDigits(text: string): Digits | null {
  const mark = findDecimalMark(text);
  const whole = joinGroups(mark < 0 ? text : text.slice(0, mark));
  const fraction = mark < 0 ? '' : text.slice(mark + 1);
  if (whole === null || !/^\d*$/.test(fraction) || whole + fraction === '') return null;
  return { whole, fraction };
}
