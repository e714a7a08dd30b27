export type AuditAction =
  | 'saveFlaggedAdditive'
  | 'removeFlaggedAdditive'
  | 'approveCorrection'
  | 'rejectCorrection'
  | 'attachEvidence'
  | 'removeEvidence'
  | 'createProduct'
  | 'removeProduct'
  | 'restoreContent'
  | 'removeContent'
  | 'dismissReport'
  | 'suspendMember'
  | 'reinstateMember'
  | 'approveVerification'
  | 'rejectVerification'
  | 'revokeVerification'
  | 'saveListing'
  | 'removeListing'
  | 'markReferralPaid'
  | 'closeTicket'
  | 'grantAdminRole'
  | 'revokeAdminRole';

export interface AuditTarget {
  type:
    | 'flaggedAdditive'
    | 'product'
    | 'post'
    | 'comment'
    | 'member'
    | 'listing'
    | 'referral'
    | 'ticket';
  /** A member's id is their uid. No other id contains one. */
  id: string;
  /** A product or additive name, or a member's username. Null for other content by members. */
  label: string | null;
}

/** The document `auditLog/{id}`: one action by an admin. Only admins read it. */
export interface AuditEntry {
  id: string;
  /** Null for an operator script, and after the admin's account is deleted. */
  actor: { id: string; username: string } | null;
  action: AuditAction;
  /** Null after the targeted member's account is deleted. */
  target: AuditTarget | null;
  at: number;
}
