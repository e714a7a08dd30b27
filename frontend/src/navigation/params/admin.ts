export type AdminParams = {
  Admin: undefined;
  AdminCorrections: undefined;
  AdminCorrection: { correctionId: string };
  AdminCorrectionEditor: { correctionId: string };
  AdminVerifications: undefined;
  AdminVerification: { userId: string };
  AdminAdditives: undefined;
  /** A null `additiveId` adds an entry. */
  AdminAdditiveEditor: { additiveId: string | null };
  AdminEvidence: undefined;
  AdminEvidenceEditor: { productId: string };
  AdminAuditLog: undefined;
  AdminPhoto: { mediaKey: string; title: string };
};
