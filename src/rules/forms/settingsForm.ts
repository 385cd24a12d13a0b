import { array, number, object } from 'yup';

import { clockTime, LONGEST, text } from './fields';

export const carrierNameSchema = text(LONGEST.name);

/** The settings that can be given a wrong value. */
export const settingsSchema = object({
  carrierName: carrierNameSchema,
  reminderDay: number().required().integer().min(0).max(6),
  reminderTime: clockTime(),
  quarterEndLeadDays: number().required().integer().min(1).max(60),
  reportFormats: array().required().min(1, 'Choose at least one format.'),
}).partial();
