/** Returns the fields of `values` that differ from `original`, so that an edit carries only what the user changed. */
export function pickChangedFields<Values extends object>(original: NoInfer<Values>, values: Values): Partial<Values> {
  const changes: Partial<Values> = {};
  for (const field in values) {
    if (values[field] !== original[field]) {
      changes[field] = values[field];
    }
  }
  return changes;
}
