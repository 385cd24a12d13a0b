import { billing } from '../../../dev/services/pretendStore';

export const services = { billing };
