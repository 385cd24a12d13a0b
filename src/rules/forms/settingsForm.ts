import { array, number, object, string } from 'yup';

import { isClockTime } from '../days';
import { LONGEST, text } from './fields';

export const carrierNameSchema = text(LONGEST.name);

/** The settings that can be given a wrong value. */
export const settingsSchema = object({
  carrierName: carrierNameSchema,
  reminderDay: number().required().integer().min(0).max(6),
  reminderTime: string().defined().test('time', 'Choose a time.', isClockTime),
  quarterEndLeadDays: number().required().integer().min(1).max(60),
  reportFormats: array().required().min(1, 'Choose at least one format.'),
});
