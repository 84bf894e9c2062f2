/** Returns the body of a PATCH. It omits unchanged ids, whose rows may have been archived since. */
export function getChangedValues<Values extends object>(
  values: Values,
  initialValues: Record<string, unknown>,
): Partial<Values> {
  const changes = Object.entries(values).filter(([name, value]) => value !== initialValues[name]);
  return Object.fromEntries(changes) as Partial<Values>;
}
