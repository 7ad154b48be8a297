import { z } from 'zod/v4';

const MAX_ID_LENGTH = 512;
const MAX_URL_LENGTH = 4096;

export const idSchema = z.string().min(1).max(MAX_ID_LENGTH);
export const urlSchema = z.string().min(1).max(MAX_URL_LENGTH);
