import type { FlaggedAdditive } from '../products';
import { EU_NOT_LISTED } from './commonSources';

export const FLAGGED_FLOUR_AGENTS: FlaggedAdditive[] = [
  {
    id: 'e924a',
    name: 'Potassium bromate',
    codes: ['924', '924a'],
    aliases: [
      'flour bromated',
      'bromate de potassium',
      'bromated flour',
      'bromated wheat flour',
      'enriched bromated flour',
      'bromated enriched flour',
      'enriched bromated wheat flour',
      'unbleached bromated flour',
      'bleached bromated flour',
      'bromated whole wheat flour',
      'farine bromatée',
      'bromated',
    ],
    exclusions: [
      'calcium bromate',
      'bromate de calcium',
      'sodium bromate',
      'bromated vegetable oil',
      'bromated soybean oil',
    ],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Not permitted as a food additive',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA): not listed',
      },
      {
        body: 'FDA',
        status: 'Permitted in bread and bromated flour within limits',
        citation: '21 CFR 136.110(c)(14) and 137.155',
      },
    ],
    note: 'A flour treatment agent. The US permits it within limits; the EU and Canada do not list it.',
  },
  {
    id: 'e924b',
    name: 'Calcium bromate',
    codes: ['924b'],
    aliases: ['bromate de calcium'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Not permitted as a flour treatment agent',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted in bread, up to 75 ppm of the flour together with related agents',
        citation: '21 CFR 136.110(c)(14)',
      },
    ],
    note: 'A dough conditioner. The US permits it in bread; the EU and Canada do not list it.',
  },
  {
    id: 'e927a',
    name: 'Azodicarbonamide',
    codes: ['927a'],
    aliases: ['azoformamide', 'azobisformamide', 'azodicarbonamid', 'ada conditioner'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Permitted in flour and bread up to 45 ppm of the flour',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted in flour and bread up to 45 ppm of the flour',
        citation: '21 CFR 172.806',
      },
    ],
    note: 'A flour treatment agent. Canada and the US permit it; the EU does not list it.',
  },
  {
    id: 'e928',
    name: 'Benzoyl peroxide',
    codes: ['928'],
    aliases: ['dibenzoyl peroxide', 'peroxyde de benzoyle'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Permitted in flour up to 150 ppm',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      { body: 'FDA', status: 'Permitted for bleaching flour', citation: '21 CFR 137.105(a)(5)' },
    ],
    note: 'A flour bleaching agent. Canada and the US permit it; the EU does not list it.',
  },
  {
    id: 'e926',
    name: 'Chlorine dioxide (flour treatment)',
    codes: ['926'],
    aliases: ['dioxyde de chlore', 'bioxyde de chlore'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Permitted in flour',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      { body: 'FDA', status: 'Permitted for bleaching flour', citation: '21 CFR 137.105(a)(4)' },
    ],
    note: 'A flour bleaching agent. Canada and the US permit it; the EU does not list it.',
  },
  {
    id: 'bleached-flour',
    name: 'Bleached flour',
    codes: [],
    aliases: [
      'bleached wheat flour',
      'bleached white flour',
      'enriched bleached flour',
      'bleached enriched flour',
      'enriched bleached wheat flour',
      'bleached enriched wheat flour',
      'enriched flour bleached',
      'enriched wheat flour bleached',
      'wheat flour bleached',
      'flour bleached',
      'bleached all-purpose flour',
      'bleached cake flour',
      'farine blanchie',
      'farine de blé blanchie',
      'bleached wheat',
      'bleached enriched',
      'enriched bleached',
      'bleached and enriched',
      'bleached bromated',
      'bleached and bromated',
      'bleached unbromated',
      'bleached and unbromated',
      'bleached and unbleached',
      'bleached or unbleached',
      'bleached and/or unbleached',
      'bleached all-purpose',
      'bleached hard wheat',
      'bleached soft wheat',
      'bleached spring wheat',
      'bleached malted',
      'bleached patent',
      'bleached bread flour',
      'bleached pastry flour',
      'bleached high gluten',
      'bleached self-rising',
      'farine enrichie blanchie',
      'farine de blé enrichie blanchie',
    ],
    exclusions: ['bleached wheat starch'],
    sources: [
      {
        body: 'EU',
        status: 'Flour bleaching agents such as chlorine and benzoyl peroxide are not authorized',
        citation: 'Regulation (EC) No 1333/2008, Article 4(1) and Annex II (not listed)',
      },
      {
        body: 'CFIA',
        status: 'Permitted with listed agents such as benzoyl peroxide',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted with listed agents; the label must say it is bleached',
        citation: '21 CFR 137.105',
      },
    ],
    note: 'Flour treated with a bleaching agent. Canada and the US permit listed agents; the EU does not.',
  },
  {
    id: 'e916',
    name: 'Calcium iodate',
    codes: ['916'],
    aliases: ['iodate de calcium'],
    exclusions: [],
    sources: [
      EU_NOT_LISTED,
      {
        body: 'CFIA',
        status: 'Permitted in bread up to 45 ppm of the flour',
        citation:
          'Health Canada, List of Permitted Flour Treatment Agents (Food and Drug Regulations, Part B, Division 16; enforced by CFIA)',
      },
      {
        body: 'FDA',
        status: 'Permitted in bread, up to 75 ppm of the flour together with related agents',
        citation: '21 CFR 136.110(c)(14)',
      },
    ],
    note: 'A dough conditioner. Canada and the US permit it in bread; the EU does not list it.',
  },
];
