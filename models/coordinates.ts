import {z} from 'zod';

export const coordinatesSchema = z.object({lat: z.number(), lng: z.number()});
export type Coordinates = z.infer<typeof coordinatesSchema>;
