import {z} from 'zod';

export const rowShape = z.object({id: z.string()});
export const doneShape = z.object({ok: z.literal(true)});
