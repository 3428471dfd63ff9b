/** Orders by code unit, for ISO dates and instants. Parsing them or `localeCompare` is far slower on Hermes. */
export function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}
