import type { RegulatorySource } from '../products';

export const CFIA_COLOR_NOT_LISTED: RegulatorySource = {
  body: 'CFIA',
  status: 'Not permitted as a food color',
  citation:
    'Health Canada, List of Permitted Food Colours (Food and Drug Regulations, Part B, Division 16; enforced by CFIA): not listed',
};

export const CFIA_COLOR_PERMITTED: RegulatorySource = {
  body: 'CFIA',
  status: 'Permitted in specified foods',
  citation:
    'Health Canada, List of Permitted Food Colours (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
};

export const CFIA_PRESERVATIVE_NOT_LISTED: RegulatorySource = {
  body: 'CFIA',
  status: 'Not permitted as a food additive',
  citation:
    'Health Canada, List of Permitted Preservatives (Food and Drug Regulations, Part B, Division 16; enforced by CFIA): not listed',
};

export const EU_GALLATE_REMOVED: RegulatorySource = {
  body: 'EU',
  status: 'Removed from the list of authorized additives because requested data were not supplied',
  citation: 'Regulation (EU) 2018/1481',
};

export const EU_NOT_LISTED: RegulatorySource = {
  body: 'EU',
  status: 'Not authorized as a food additive',
  citation: 'Regulation (EC) No 1333/2008, Article 4(1) and Annex II (not listed)',
};

export const EU_PERMITTED: RegulatorySource = {
  body: 'EU',
  status: 'Permitted in specified foods',
  citation: 'Regulation (EC) No 1333/2008, Annex II',
};

export const EU_WARNING_REQUIRED: RegulatorySource = {
  body: 'EU',
  status:
    "Permitted; labels must warn of a possible effect on children's activity and attention (drinks above 1.2% alcohol are exempt)",
  citation: 'Regulation (EC) No 1333/2008, Article 24 and Annex V',
};

export const FDA_COLOR_NOT_LISTED: RegulatorySource = {
  body: 'FDA',
  status: 'Not approved as a color for food',
  citation: '21 CFR Parts 73 and 74, Subpart A (not listed); 21 U.S.C. 379e(a)',
};

export const FDA_PERMITTED_IN_MARGARINE: RegulatorySource = {
  body: 'FDA',
  status: 'Permitted in margarine, up to 0.02% together with other antioxidants',
  citation: '21 CFR 166.110(b)(5)',
};
