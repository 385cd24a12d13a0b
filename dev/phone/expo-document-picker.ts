import { pickers, pickNext, type Picked } from './pickers';

export const getDocumentAsync = async (): Promise<Picked> =>
  pickNext(pickers.documents, 'DocumentPicker', 'pdf');
