export type Range = { min: number; max: number };

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, range: Range): number {
  return Math.min(range.max, Math.max(range.min, value));
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null unless `text` is a whole number within `range`. */
export function parseWholeNumber(text: string, range: Range): number | null {
  if (!/^\d+$/.test(text.trim())) return null;
  const value = Number(text);
  return isInRange(value, range) ? value : null;
}
