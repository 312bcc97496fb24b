import * as z from "zod/mini";

/** A date and time, as text that `Date.parse` reads. */
export const timestampSchema = z
  .string()
  .check(z.refine((text) => !Number.isNaN(Date.parse(text))));

/** A list in which one bad entry is dropped alone. */
export const listOfValid = <T>(entry: z.ZodMiniType<T>): z.ZodMiniType<T[]> =>
  z.pipe(
    z.array(z.unknown()),
    z.transform((entries) =>
      entries.flatMap((value) => {
        const parsed = entry.safeParse(value);
        return parsed.success ? [parsed.data] : [];
      }),
    ),
  );

/** A field that counts as absent when it is not as expected. */
export const optionalIfInvalid = <T>(
  field: z.ZodMiniType<T>,
): z.ZodMiniCatch<z.ZodMiniOptional<z.ZodMiniType<T>>> => z.catch(z.optional(field), undefined);
