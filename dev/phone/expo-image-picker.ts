import { pickers, pickNext, type Picked } from './pickers';

export const launchImageLibraryAsync = async (): Promise<Picked> =>
  pickNext(pickers.photos, 'ImagePicker', 'jpg');
