function listEntries(value: unknown): [string, unknown][] {
  return typeof value === 'object' && value !== null && !Buffer.isBuffer(value) ? Object.entries(value) : [];
}

/** Returns every nested value of `value` under its dotted path, such as `body.edits.0.id`. */
export function listFields(value: unknown, prefix = ''): [path: string, value: unknown][] {
  return listEntries(value).flatMap(([key, child]) => [
    [prefix + key, child],
    ...listFields(child, `${prefix}${key}.`),
  ]);
}

function replaceNestedValue(value: unknown, [firstKey, ...otherKeys]: string[], replacement: unknown): unknown {
  if (firstKey === undefined) {
    return replacement;
  }
  const children = Object.fromEntries(listEntries(value));
  children[firstKey] = replaceNestedValue(children[firstKey], otherKeys, replacement);
  return Array.isArray(value) ? Object.values(children) : children;
}

/** Returns a copy of `value` with `replacement` at the dotted `path`. */
export function replaceField(value: object, path: string, replacement: unknown): object {
  return Object.assign({}, replaceNestedValue(value, path.split('.'), replacement));
}
