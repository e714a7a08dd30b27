import type { FlaggedAdditive } from '../products';

export const FLAGGED_SUPPLEMENT_INGREDIENTS: FlaggedAdditive[] = [
  {
    id: 'ephedra',
    name: 'Ephedra and ephedrine alkaloids',
    codes: [],
    aliases: [
      'ephedra',
      'ephedra extract',
      'ephedra herb',
      'ephedra sinica',
      'ephedra sinica extract',
      'ma huang',
      'ma huang extract',
      'ephedrine',
      'ephedrine hcl',
      'ephedrine alkaloids',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Ephedra herb and its preparations are prohibited in foods, including supplements',
        citation: 'Regulation (EU) 2015/403; Regulation (EC) No 1925/2006, Annex III, Part A',
      },
      {
        body: 'CFIA',
        status:
          'Health Canada has not authorized it for weight loss, bodybuilding or energy; low-dose decongestant products are authorized',
        citation: 'Health Canada information update RA-110002597 (11 March 2008)',
      },
      {
        body: 'FDA',
        status: 'Supplements containing ephedrine alkaloids are prohibited as adulterated',
        citation: '21 CFR 119.1 (69 FR 6788)',
      },
    ],
    note: 'A stimulant herb. The EU prohibits it in food; the US prohibits supplements with its alkaloids.',
  },
  {
    id: 'dmaa',
    name: 'DMAA',
    codes: [],
    aliases: [
      '1,3-dmaa',
      '1,3-dimethylamylamine',
      'dimethylamylamine',
      '1,3-dimethylpentylamine',
      'methylhexanamine',
      'methylhexaneamine',
      '2-amino-4-methylhexane',
      '4-methylhexan-2-amine',
      'geranamine',
    ],
    exclusions: [],
    sources: [
      {
        body: 'CFIA',
        status: 'Health Canada treats it as an unauthorized drug',
        citation: 'Health Canada advisory RA-63182 (2 May 2017)',
      },
      {
        body: 'FDA',
        status: "Not a lawful supplement ingredient; a federal appeals court upheld FDA's position",
        citation:
          'FDA warning letters of April 2012; United States v. Undetermined Quantities of All Articles of Finished and In-Process Foods, No. 17-13376 (11th Cir. 30 August 2019)',
      },
    ],
    note: 'A stimulant. The FDA and Health Canada do not accept it as a supplement ingredient.',
  },
  {
    id: 'dmha',
    name: 'DMHA',
    codes: [],
    aliases: [
      '1,5-dmha',
      '1,5-dimethylhexylamine',
      'dimethylhexylamine',
      'octodrine',
      '2-aminoisoheptane',
      '2-aminoisoheptane hcl',
      '2-amino-6-methylheptane',
      '2-amino-5-methylheptane',
      '6-amino-2-methylheptane',
      '2-isooctyl amine',
    ],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: 'FDA considers supplements containing it adulterated',
        citation: "FDA, 'DMHA in Dietary Supplements'; warning letters of 10 April 2019",
      },
    ],
    note: 'A stimulant. The FDA considers supplements that contain it adulterated.',
  },
  {
    id: 'dmba',
    name: 'DMBA',
    codes: [],
    aliases: [
      '1,3-dimethylbutylamine',
      'dimethylbutylamine',
      'amp citrate',
      '4-amp citrate',
      '2-amino-4-methylpentane citrate',
      '4-amino-2-methylpentane citrate',
      '4-methyl-2-pentanamine',
      'amperall',
    ],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: 'FDA considers supplements containing it adulterated',
        citation: "FDA, 'DMBA in Dietary Supplements'; warning letters of April 2015",
      },
    ],
    note: 'A stimulant. The FDA considers supplements that contain it adulterated.',
  },
  {
    id: 'bmpea',
    name: 'BMPEA',
    codes: [],
    aliases: [
      'beta-methylphenethylamine',
      'beta-methylphenylethylamine',
      'r-beta-methylphenethylamine',
      'r-beta-methylphenethylamine hcl',
      'r-beta-methylphenylethylamine',
    ],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status:
          "FDA's position is that it is not a dietary ingredient, so supplements declaring it are misbranded",
        citation: 'FDA warning letters of April 2015; 21 U.S.C. 321(ff)(1)',
      },
    ],
    note: 'A stimulant. The FDA does not consider it a dietary ingredient.',
  },
  {
    id: 'methylsynephrine',
    name: 'Methylsynephrine',
    codes: [],
    aliases: ['methylsynephrine hcl', 'oxilofrine', 'p-hydroxyephedrine'],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: "FDA's position is that it is not a dietary ingredient",
        citation: 'FDA warning letters of 31 March 2016; 21 U.S.C. 321(ff)(1)',
      },
    ],
    note: 'A stimulant that differs from synephrine. The FDA does not consider it a dietary ingredient.',
  },
  {
    id: 'picamilon',
    name: 'Picamilon',
    codes: [],
    aliases: ['pikamilon', 'pikatropin', 'nicotinoyl-gaba', 'nicotinyl-gamma-aminobutyric acid'],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status:
          "FDA's position is that it is not a dietary ingredient, so supplements declaring it are misbranded",
        citation: "FDA, 'Picamilon in Dietary Supplements'; warning letters of 30 November 2015",
      },
    ],
    note: 'A synthetic compound of niacin and GABA. The FDA does not consider it a dietary ingredient.',
  },
  {
    id: 'phenibut',
    name: 'Phenibut',
    codes: [],
    aliases: [
      'phenibut hcl',
      'fenibut',
      '4-amino-3-phenylbutyric acid',
      '4-amino-3-phenylbutanoic acid',
      'beta-phenyl-gaba',
      'beta-phenyl-gamma-aminobutyric acid',
    ],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: "FDA's position is that it is not a dietary ingredient",
        citation: 'FDA warning letters of 10 April 2019; 21 U.S.C. 321(ff)(1)',
      },
    ],
    note: 'A synthetic compound related to GABA. The FDA does not consider it a dietary ingredient.',
  },
  {
    id: 'tianeptine',
    name: 'Tianeptine',
    codes: [],
    aliases: [
      'tianeptine sodium',
      'tianeptine sulfate',
      'tianeptine free acid',
      'tianeptine sodium powder',
      'tianaa',
    ],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: 'FDA considers supplements containing it adulterated',
        citation:
          "FDA, 'Tianeptine in Dietary Supplements'; warning letters announced 20 November 2018",
      },
    ],
    note: 'A prescription medicine in some countries. The FDA considers supplements that contain it adulterated.',
  },
  {
    id: 'yohimbe',
    name: 'Yohimbe',
    codes: [],
    aliases: [
      'yohimbe bark',
      'yohimbe extract',
      'yohimbe bark extract',
      'pausinystalia yohimbe',
      'pausinystalia johimbe',
      'corynanthe yohimbe',
      'yohimbine',
      'yohimbine hcl',
      'yohimbine hydrochloride',
      'écorce de yohimbe',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Yohimbe bark and its preparations are prohibited in foods, including supplements',
        citation: 'Regulation (EU) 2019/650; Regulation (EC) No 1925/2006, Annex III, Part A',
      },
      {
        body: 'CFIA',
        status:
          'Health Canada regulates yohimbine, including as bark extract, as a prescription drug',
        citation: 'Health Canada information update of 31 December 2014',
      },
    ],
    note: 'A tree bark that contains yohimbine. The EU prohibits the bark in food; Canada regulates yohimbine as a prescription drug.',
  },
  {
    id: 'kratom',
    name: 'Kratom',
    codes: [],
    aliases: [
      'kratom leaf',
      'kratom powder',
      'kratom extract',
      'kratom leaf extract',
      'mitragyna speciosa',
      'mitragyna speciosa extract',
      'mitragynine',
      '7-hydroxymitragynine',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'Not on the list of authorized novel foods; national rules differ',
        citation:
          'Regulation (EU) 2015/2283, Article 6; Implementing Regulation (EU) 2017/2470 (not listed)',
      },
      {
        body: 'CFIA',
        status: 'Health Canada has not authorized any kratom product for sale',
        citation: 'Health Canada advisory of 12 June 2017',
      },
      {
        body: 'FDA',
        status:
          "FDA's position is that it cannot lawfully be sold as a supplement or added to food",
        citation: 'FDA Import Alert 54-15; 21 U.S.C. 342(f)(1)(B)',
      },
    ],
    note: 'The leaf of a Southeast Asian tree. The EU, Canada and the US have not authorized it as a food or supplement.',
  },
  {
    id: 'sarms',
    name: 'Selective androgen receptor modulators (SARMs)',
    codes: [],
    aliases: [
      'sarm',
      'ostarine',
      'enobosarm',
      'mk-2866',
      'ligandrol',
      'lgd-4033',
      'testolone',
      'rad-140',
      'andarine',
      'yk-11',
    ],
    exclusions: [],
    sources: [
      {
        body: 'CFIA',
        status: 'Health Canada treats products containing them as unauthorized drugs',
        citation: 'Health Canada advisory RA-63162 (27 April 2017)',
      },
      {
        body: 'FDA',
        status: 'FDA considers them unapproved drugs that cannot be sold as supplements',
        citation: 'FDA warning letters and statement of October 2017; FDA consumer warning of 2023',
      },
    ],
    note: 'Synthetic compounds sold for muscle growth. The FDA and Health Canada treat them as unapproved drugs.',
  },
  {
    id: 'sibutramine',
    name: 'Sibutramine',
    codes: [],
    aliases: [
      'sibutramine hcl',
      'sibutramine hydrochloride',
      'desmethylsibutramine',
      'chlorhydrate de sibutramine',
    ],
    exclusions: [],
    sources: [
      {
        body: 'EU',
        status: 'A medicine whose marketing authorizations were suspended in 2010',
        citation: 'European Medicines Agency recommendation of 21 January 2010',
      },
      {
        body: 'CFIA',
        status: 'A drug that Health Canada no longer authorizes for sale',
        citation: 'Health Canada notice on unauthorised weight-loss products',
      },
      {
        body: 'FDA',
        status:
          'A drug withdrawn from the US market in October 2010; FDA warns against products found to contain it',
        citation:
          'FDA announcement of 8 October 2010 (Meridia); FDA public notifications on hidden drug ingredients',
      },
    ],
    note: 'A former weight-loss medicine. The EU, Canada and the US no longer authorize it.',
  },
  {
    id: 'higenamine',
    name: 'Higenamine',
    codes: [],
    aliases: ['higenamine hcl', 'higenamine hydrochloride', 'norcoclaurine', 'demethylcoclaurine'],
    exclusions: [],
    sources: [
      {
        body: 'FDA',
        status: 'FDA considers supplements containing it adulterated',
        citation: 'FDA warning letters of 4 May 2022 (for example MARCS-CMS 622403)',
      },
    ],
    note: 'A stimulant. The FDA considers supplements that contain it adulterated.',
  },
];
