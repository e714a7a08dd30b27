import { createFunctions } from '@fuelmark/backend/src/createFunctions';
import { initializeApp } from 'firebase-admin/app';

initializeApp();

export = createFunctions();
