import type { FlaggedAdditive } from '../products';
import {
  CFIA_PRESERVATIVE_NOT_LISTED,
  EU_GALLATE_REMOVED,
  EU_NOT_LISTED,
  EU_PERMITTED,
  FDA_PERMITTED_IN_MARGARINE,
} from './commonSources';

export const FLAGGED_FOOD_INGREDIENTS: FlaggedAdditive[] = [
  {
    id: 'e443',
    name: 'Brominated vegetable oil',
    codes: ['443'],
    aliases: [
      'brominated soybean oil',
      'bvo',
      'huile végétale bromée',
      'brominated',
      'bromated vegetable oil',
      'bromated soybean oil',
      'huile de soya bromée',
    ],
    exclusions: ['brominated flour', 'brominated wheat flour'],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Removed from the permitted list; the transition period ended on 30 August 2025',
        citation:
          'Health Canada, modification of 30 August 2024 to the List of Permitted Food Additives with Other Accepted Uses (enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Authorization revoked',
        citation: '89 FR 55040 (3 July 2024), revoking 21 CFR 180.30',
      },
    ],
    note: 'An emulsifier for citrus drinks. Canada and the US withdrew it in 2024; the EU does not list it.',
  },
  {
    id: 'partially-hydrogenated-oils',
    name: 'Partially hydrogenated oils',
    codes: [],
    aliases: [
      'partially hydrogenated',
      'partly hydrogenated',
      'partiellement hydrogéné',
      'partiellement hydrogénée',
      'partially hydrogenated fat',
      'partially hydrogenated vegetable fat',
      'partially hydrogenated vegetable shortening',
      'partially hydrogenated lard',
      'partially hydrogenated vegetable oil',
      'partially hydrogenated soybean oil',
      'partially hydrogenated cottonseed oil',
      'partially hydrogenated palm oil',
      'partially hydrogenated palm kernel oil',
      'partially hydrogenated canola oil',
      'partially hydrogenated rapeseed oil',
      'partially hydrogenated coconut oil',
      'partially hydrogenated corn oil',
      'partially hydrogenated sunflower oil',
      'partially hydrogenated soybean and cottonseed oil',
      'partially hydrogenated soybean and/or cottonseed oil',
      'part hydrogenated',
      'part hydrog',
      'partially hydrog',
      'partial hydrogenated',
      'partially and fully hydrogenated',
      'partially or fully hydrogenated',
      'partially and/or fully hydrogenated',
      'partially hydrogenized',
      'partially hardened',
      'partly hardened',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Not prohibited by name; industrial trans fat is limited to 2 g per 100 g of fat',
        citation: 'Regulation (EU) 2019/649; Regulation (EC) No 1925/2006, Annex III, Part B',
      },
      {
        body: 'CFIA',
        status: 'Prohibited in all foods since September 2018',
        citation:
          'Health Canada, List of Contaminants and Other Adulterating Substances in Foods, Part 1, item 18 (Food and Drug Regulations, B.15.001; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'No longer generally recognized as safe; remaining authorized uses revoked',
        citation: '80 FR 34650 (17 June 2015); 88 FR 53764 (9 August 2023)',
      },
    ],
    note: 'A source of industrial trans fat. Canada and the US no longer permit these oils; the EU limits trans fat.',
  },
  {
    id: 'olestra',
    name: 'Olestra',
    codes: [],
    aliases: ['olean', 'sucrose polyester'],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Not authorized as a food additive or a novel food',
        citation:
          'Regulation (EC) No 1333/2008, Annex II and Implementing Regulation (EU) 2017/2470 (not listed in either)',
      },
      {
        body: 'CFIA',
        status: 'Not permitted as a food additive',
        citation: 'Health Canada, Lists of Permitted Food Additives (not listed; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status:
          'Permitted in savory snacks and ready-to-heat popcorn, with vitamins A, D, E and K added',
        citation: '21 CFR 172.867',
      },
    ],
    note: 'A fat substitute. The US permits it in some snacks; the EU and Canada do not list it.',
  },
  {
    id: 'e216',
    name: 'Propylparaben',
    codes: ['216', '217'],
    aliases: [
      'propyl p-hydroxybenzoate',
      'propyl para-hydroxybenzoate',
      'propyl 4-hydroxybenzoate',
      'sodium propylparaben',
      'sodium propyl p-hydroxybenzoate',
      'propylparabène',
      'parahydroxybenzoate de propyle',
      'p-hydroxybenzoate de propyle',
      'benzoate de p-hydroxypropyle',
      'propyl hydroxybenzoate',
      'propyl and methyl paraben',
      'propyl and methyl p-hydroxybenzoate',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Authorization withdrawn in 2006',
        citation: 'Directive 2006/52/EC; Regulation (EC) No 1333/2008, Annex II (not listed)',
      },
      {
        body: 'CFIA',
        status: 'Permitted in specified foods',
        citation:
          'Health Canada, List of Permitted Preservatives (Food and Drug Regulations, Part B, Division 16; enforced by CFIA), Part 2',
      },
      {
        body: 'FDA',
        status: 'Permitted as a preservative up to 0.1%',
        citation: '21 CFR 184.1670',
      },
    ],
    note: 'A preservative. The EU withdrew it in 2006; Canada and the US permit it.',
  },
  {
    id: 'e203',
    name: 'Calcium sorbate',
    codes: ['203'],
    aliases: ['sorbate de calcium', 'calcium and potassium sorbate'],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status:
          'Removed from the list of authorized additives because requested data were not supplied',
        citation: 'Regulation (EU) 2018/98',
      },
      {
        body: 'CFIA',
        status: 'Permitted in specified foods',
        citation:
          'Health Canada, List of Permitted Preservatives (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted as a preservative',
        citation: '21 CFR 182.3225 and 166.110(b)(5)',
      },
    ],
    note: 'A preservative. The EU removed it for missing data, not a finding of harm; Canada and the US permit it.',
  },
  {
    id: 'e311',
    name: 'Octyl gallate',
    codes: ['311'],
    aliases: ["gallate d'octyle", 'octyl and dodecyl gallate', 'octyl and propyl gallate'],
    exclusions: [],
    sources: [EU_GALLATE_REMOVED, CFIA_PRESERVATIVE_NOT_LISTED, FDA_PERMITTED_IN_MARGARINE],
    note: 'An antioxidant. The EU removed it for missing data, not a finding of harm; Canada does not list it; the US permits it in margarine.',
  },
  {
    id: 'e312',
    name: 'Dodecyl gallate',
    codes: ['312'],
    aliases: ['lauryl gallate', 'gallate de dodécyle', 'gallate de lauryle'],
    exclusions: [],
    sources: [EU_GALLATE_REMOVED, CFIA_PRESERVATIVE_NOT_LISTED, FDA_PERMITTED_IN_MARGARINE],
    note: 'An antioxidant. The EU removed it for missing data, not a finding of harm; Canada does not list it; the US permits it in margarine.',
  },
  {
    id: 'e324',
    name: 'Ethoxyquin',
    codes: ['324'],
    aliases: ['ethoxyquine', 'santoquin'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Permitted in paprika and ground chili pepper up to 100 ppm',
        citation:
          'Health Canada, List of Permitted Food Additives with Other Purposes of Use (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted in chili powder, paprika and ground chili up to 100 ppm',
        citation: '21 CFR 172.140',
      },
    ],
    note: 'An antioxidant. Canada and the US permit it in paprika and chili; the EU does not list it.',
  },
  {
    id: 'e952',
    name: 'Cyclamates',
    codes: ['952'],
    aliases: [
      'cyclamic acid',
      'sodium cyclamate',
      'calcium cyclamate',
      'cyclohexylsulfamic acid',
      'acide cyclamique',
      'cyclamate de sodium',
      'cyclamate de calcium',
      'cyclohexylsulfamate',
    ],
    exclusions: [],
    sources: [
      EU_PERMITTED,
      {
        body: 'CFIA',
        status:
          "Not permitted as a food additive; may be sold as a sweetener on its own, labeled for use on a physician's advice",
        citation:
          'Food and Drug Regulations, Part E (E.01.001 to E.01.005); Health Canada, List of Permitted Sweeteners (not listed)',
      },
      { body: 'FDA', status: 'Prohibited in food', citation: '21 CFR 189.135' },
    ],
    note: 'Sweeteners. The EU permits them; the US prohibits them; Canada permits them only as a sweetener sold on its own.',
  },
  {
    id: 'safrole',
    name: 'Safrole and sassafras oil',
    codes: [],
    aliases: [
      'safrole',
      'safrol',
      'isosafrole',
      'dihydrosafrole',
      'sassafras oil',
      'oil of sassafras',
      'huile de sassafras',
      'essence de sassafras',
      'sassafras essential oil',
    ],
    exclusions: ['safrole-free sassafras oil'],
    sources: [
      {
        body: 'EU',
        status:
          'Safrole may not be added as such; amounts from natural flavoring sources are limited in certain foods',
        citation: 'Regulation (EC) No 1334/2008, Article 6 and Annex III',
      },
      {
        body: 'CFIA',
        status: 'Prohibited in all foods',
        citation:
          'Health Canada, List of Contaminants and Other Adulterating Substances in Foods, Part 1, items 6 to 12 (Food and Drug Regulations, B.15.001; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Prohibited as an added substance in food',
        citation: '21 CFR 189.180',
      },
    ],
    note: 'A flavoring from sassafras. The EU, Canada and the US do not permit adding safrole to food.',
  },
  {
    id: 'coumarin',
    name: 'Coumarin and tonka bean',
    codes: [],
    aliases: [
      'coumarin',
      'coumarine',
      'tonka',
      'tonka bean',
      'tonka extract',
      'tonka bean extract',
      'fève tonka',
      'fève de tonka',
      'dipteryx odorata',
      'tonquin bean',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status:
          'Coumarin may not be added as such; amounts from natural sources are limited in certain foods',
        citation: 'Regulation (EC) No 1334/2008, Article 6 and Annex III',
      },
      {
        body: 'CFIA',
        status: 'Coumarin and tonka bean extract are prohibited in all foods',
        citation:
          'Health Canada, List of Contaminants and Other Adulterating Substances in Foods, Part 1, item 4 (Food and Drug Regulations, B.15.001; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Prohibited in food, including when added as tonka bean or its extract',
        citation: '21 CFR 189.130 (19 FR 1239)',
      },
    ],
    note: 'A flavoring found in tonka beans. Canada and the US prohibit it; the EU limits the amount from natural sources.',
  },
  {
    id: 'calamus',
    name: 'Calamus',
    codes: [],
    aliases: [
      'calamus root',
      'calamus oil',
      'calamus extract',
      'oil of calamus',
      'acorus calamus',
      'sweet flag',
      'acore odorant',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status:
          'The tetraploid form may not be used for flavoring; beta-asarone may not be added as such',
        citation: 'Regulation (EC) No 1334/2008, Annexes III and IV',
      },
      {
        body: 'CFIA',
        status: 'Oil, extract and root are prohibited in all foods',
        citation:
          'Health Canada, List of Contaminants and Other Adulterating Substances in Foods, Part 1, item 13 (Food and Drug Regulations, B.15.001; enforced by CFIA)',
      },
      { body: 'FDA', status: 'Prohibited in food', citation: '21 CFR 189.110 (33 FR 6967)' },
    ],
    note: 'A plant used as a flavoring. Canada and the US prohibit it in food; the EU restricts it.',
  },
];
