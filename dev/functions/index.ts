import { createFunctions } from '@fuelmark/backend/src/createFunctions';
import { ocrLabelReader } from '@fuelmark/backend/src/labels';
import { initializeApp } from 'firebase-admin/app';

initializeApp();

export = createFunctions({ labelReader: ocrLabelReader });
