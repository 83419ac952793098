import { z } from 'zod';

import { textLimits } from '../constants/limits';
import { createTextSchema } from './validation';

export const profileSchema = z.object({
  displayName: createTextSchema(textLimits.displayName, { required: true }),
  bio: createTextSchema(textLimits.bio),
});
