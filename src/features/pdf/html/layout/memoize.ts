/** Caches the result of `createValue` for each style object, which must never be mutated. */
export function memoizeByStyle<Style extends object, Value extends object>(
  createValue: (style: Style) => Value,
): (style: Style) => Value {
  const valuesByStyle = new WeakMap<Style, Value>();
  return (style) => {
    let value = valuesByStyle.get(style);
    if (!value) {
      value = createValue(style);
      valuesByStyle.set(style, value);
    }
    return value;
  };
}
