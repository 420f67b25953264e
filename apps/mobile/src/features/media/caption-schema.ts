import { z } from 'zod';

import { createTextSchema } from '../../shared/validation';

export const MAX_CAPTION_LENGTH = 500;

export const captionSchema = z.object({ caption: createTextSchema(MAX_CAPTION_LENGTH) });
