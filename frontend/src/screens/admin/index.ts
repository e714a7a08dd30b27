import type { AdminParams } from '../../navigation/params/admin';
import type { ScreenRegistry } from '../../navigation/routes';
import { AdditiveEditorScreen } from './additives/AdditiveEditorScreen';
import { AdditivesScreen } from './additives/AdditivesScreen';
import { AdminScreen } from './AdminScreen';
import { AuditLogScreen } from './AuditLogScreen';
import { CorrectionEditorScreen } from './corrections/CorrectionEditorScreen';
import { CorrectionScreen } from './corrections/CorrectionScreen';
import { CorrectionsScreen } from './corrections/CorrectionsScreen';
import { EvidenceEditorScreen } from './evidence/EvidenceEditorScreen';
import { EvidenceScreen } from './evidence/EvidenceScreen';
import { PhotoScreen } from './PhotoScreen';
import { VerificationRequestsScreen } from './verification/VerificationRequestsScreen';
import { VerificationReviewScreen } from './verification/VerificationReviewScreen';

export const ADMIN_SCREENS: ScreenRegistry<AdminParams> = {
  Admin: { getComponent: () => AdminScreen },
  AdminCorrections: { getComponent: () => CorrectionsScreen },
  AdminCorrection: { getComponent: () => CorrectionScreen },
  AdminCorrectionEditor: { getComponent: () => CorrectionEditorScreen },
  AdminVerifications: { getComponent: () => VerificationRequestsScreen },
  AdminVerification: { getComponent: () => VerificationReviewScreen },
  AdminAdditives: { getComponent: () => AdditivesScreen },
  AdminAdditiveEditor: { getComponent: () => AdditiveEditorScreen },
  AdminEvidence: { getComponent: () => EvidenceScreen },
  AdminEvidenceEditor: { getComponent: () => EvidenceEditorScreen },
  AdminAuditLog: { getComponent: () => AuditLogScreen },
  AdminPhoto: { getComponent: () => PhotoScreen, isModal: true },
};
