import { z } from 'zod';

export const progressSchema = z.object({ completedCount: z.int(), totalCount: z.int() });
export type Progress = z.infer<typeof progressSchema>;
