import * as v from 'valibot';

/** A list that loses only its bad items. */
export const listOf = <T>(item: v.GenericSchema<unknown, T>) =>
  v.fallback(
    v.pipe(
      v.array(v.fallback(v.nullable(item), null)),
      v.transform((items) => items.filter((value): value is T => value !== null)),
    ),
    [],
  );

export const flag = (initial: boolean) => v.fallback(v.boolean(), initial);

export const oneOf = <const T extends readonly [string | number, ...(string | number)[]]>(options: T) =>
  v.fallback(v.picklist(options), options[0]);

export const optionalName = v.fallback(v.nullable(v.string()), null);

export const timestamp = v.fallback(v.pipe(v.string(), v.isoTimestamp()), new Date(0).toISOString());
