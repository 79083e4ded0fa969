import {z} from 'zod';

export const mediaUrlSchema = z.url().max(2048);
