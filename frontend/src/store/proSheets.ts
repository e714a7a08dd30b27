import type { AiFeature } from '@fuelmark/domain/pro';
import { create } from 'zustand';
import { defineAccountStore } from './accountStore';

export interface UpgradeRequest {
  /** The action that the sheet interrupted. */
  onUpgrade: (() => unknown) | null;
}

export interface ConsentRequest {
  feature: AiFeature;
  onAnswer: (isGranted: boolean) => void;
}

interface ProSheetsState {
  upgradeRequest: UpgradeRequest | null;
  consentRequest: ConsentRequest | null;
}

/** A sheet is open while it has a request. */
export const useProSheetsStore = create<ProSheetsState>(() => ({
  upgradeRequest: null,
  consentRequest: null,
}));

export function closeProSheets(): void {
  useProSheetsStore.setState(useProSheetsStore.getInitialState());
}

/** `hasAiConsent` on the profile cannot tell a refusal from a question that was never asked. */
export const getAiConsentStore = defineAccountStore('aiConsent', () => ({ hasAnswered: false }));
