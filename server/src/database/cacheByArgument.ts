/** Returns a function that calls `buildValue` once per `argument` object and then reuses the result. */
export function cacheByArgument<Argument extends object, Value>(
  buildValue: (argument: Argument) => Value,
): (argument: Argument) => Value {
  const values = new WeakMap<Argument, Value>();
  return (argument) => {
    let value = values.get(argument);
    if (value === undefined) {
      value = buildValue(argument);
      values.set(argument, value);
    }
    return value;
  };
}
