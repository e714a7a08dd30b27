import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const OBLIQUE_AND_LOWER_BACK_EXERCISES = [
  ...defineExercises(
    {
      pattern: 'trunkRotation',
      category: 'core',
      primaryMuscles: ['obliques'],
      secondaryMuscles: ['abs'],
      loadedAreas: [...TRUNK, ...LEGS, 'shoulders', 'neck', 'elbows', 'chest'],
      position: 'standing',
      isEachSide: true,
      repRange: [8, 12],
    },
    [
      {
        id: 'side-plank',
        name: 'Side plank',
        position: 'floor',
        difficulty: 'intermediate',
        tracking: 'time',
        instructions: 'On one forearm, lift your hips and hold a straight line from head to feet.',
      },
      {
        id: 'kneeling-side-plank',
        name: 'Kneeling side plank',
        position: 'kneeling',
        tracking: 'time',
        instructions: 'On one forearm with your knees bent, lift your hips and hold.',
      },
      {
        id: 'bicycle-crunch',
        name: 'Bicycle crunch',
        position: 'floor',
        loadedAreas: [...TRUNK, 'shoulders', 'neck', 'hips', 'knees'],
        instructions: 'With your hands by your ears, turn each shoulder toward the opposite knee.',
      },
      {
        id: 'russian-twist',
        name: 'Russian twist',
        aliases: ['Bodyweight Russian twist'],
        position: 'floor',
        difficulty: 'intermediate',
        loadedAreas: [...TRUNK, 'shoulders', 'neck', 'hips'],
        instructions: 'Sit leaning back with a long spine and turn your ribs from side to side.',
      },
      {
        id: 'oblique-crunch',
        name: 'Oblique crunch',
        position: 'floor',
        loadedAreas: [...TRUNK, 'neck'],
        instructions:
          'With your knees bent and arms relaxed, curl your ribs toward the opposite hip.',
      },
      {
        id: 'band-pallof-press',
        name: 'Band Pallof press',
        equipment: ['bands'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'chest'],
        instructions:
          'Stand side-on to the anchor and press the band straight out without turning.',
      },
      {
        id: 'cable-pallof-press',
        name: 'Cable Pallof press',
        equipment: ['machines'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'chest'],
        instructions: 'Stand side-on to the pulley, press the handle out, and resist its pull.',
      },
      {
        id: 'cable-woodchop',
        name: 'Cable woodchop',
        aliases: ['Cable twist'],
        equipment: ['machines'],
        difficulty: 'intermediate',
        loadedAreas: WHOLE_BODY,
        instructions:
          'Pull a high handle down across your body as your hips and ribs turn together.',
      },
      {
        id: 'seated-side-bend',
        name: 'Seated side bend',
        position: 'seated',
        difficulty: 'gentle',
        repRange: [6, 10],
        loadedAreas: TRUNK,
        instructions: 'Sit tall with your arms hanging, lean to one side, and return upright.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'trunkExtension',
      category: 'core',
      primaryMuscles: ['lowerBack'],
      secondaryMuscles: ['glutes', 'abs'],
      loadedAreas: WHOLE_BODY,
      position: 'kneeling',
    },
    [
      {
        id: 'bird-dog',
        name: 'Bird dog',
        isEachSide: true,
        repRange: [6, 10],
        instructions: 'On hands and knees, reach the opposite arm and leg out with level hips.',
      },
      {
        id: 'superman',
        name: 'Superman',
        position: 'floor',
        loadedAreas: [...TRUNK, 'shoulders', 'neck', 'chest', 'hips'],
        instructions: 'Lie face down and lift your arms and legs a little, looking at the floor.',
      },
      {
        id: 'machine-back-extension',
        name: 'Machine back extension',
        equipment: ['machines'],
        position: 'seated',
        repRange: [10, 15],
        loadedAreas: [...TRUNK, ...LEGS],
        instructions: 'Press back against the pad until your torso is upright, and return slowly.',
      },
    ],
  ),
];
