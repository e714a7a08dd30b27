import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from './createFunctions';
import { ocrLabelReader } from './labels';

initializeApp();

export = createFunctions({ labelReader: ocrLabelReader });
