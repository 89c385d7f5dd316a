import { z } from 'zod';

export const EmptyReplySchema = z.object({});
