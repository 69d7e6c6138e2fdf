import { z } from 'zod';

function isInsideRootDirectory(path: string): boolean {
  return path.split(/[/\\]/).every((segment) => segment !== '' && segment !== '..');
}

/** A path relative to the app's document directory. */
export const relativePathSchema = z
  .string()
  .refine(isInsideRootDirectory, 'expected a relative path inside the root directory');

export const inputFileSchema = z.object({
  path: relativePathSchema,
  password: z.string().optional(),
});
export type InputFile = z.infer<typeof inputFileSchema>;

/** The result of an engine method that writes one file. */
export const writeResultSchema = z.object({ sizeBytes: z.int().nonnegative() });
