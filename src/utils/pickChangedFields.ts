/** The fields of `values` that differ from `initialValues`. Sending only these keeps concurrent edits to the others. */
export function pickChangedFields<Values extends object>(
  values: Values,
  initialValues: {[Key in keyof Values]?: unknown} = {},
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([key, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[key as keyof Values]),
    ),
  ) as Partial<Values>;
}
