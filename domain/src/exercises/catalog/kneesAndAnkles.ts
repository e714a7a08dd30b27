import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const KNEE_AND_ANKLE_EXERCISES = [
  ...defineExercises(
    {
      pattern: 'kneeExtension',
      primaryMuscles: ['quads'],
      loadedAreas: [...LEGS, 'abdomen'],
      position: 'seated',
      repRange: [10, 15],
    },
    [
      {
        id: 'machine-leg-extension',
        name: 'Machine leg extension',
        aliases: ['Leg extension'],
        equipment: ['machines'],
        instructions: 'Line your knees up with the pivot, straighten your legs, and lower slowly.',
      },
      {
        id: 'band-leg-extension',
        name: 'Band leg extension',
        equipment: ['bands'],
        isEachSide: true,
        loadedAreas: LEGS,
        instructions: 'Loop a band from a chair leg to your ankle and straighten that knee.',
      },
      {
        id: 'seated-knee-extension',
        name: 'Seated knee extension',
        aliases: ['Long arc quad'],
        difficulty: 'gentle',
        isEachSide: true,
        repRange: [8, 12],
        loadedAreas: ['knees'],
        instructions:
          'Sit back with your thigh supported, straighten one knee, pause, and lower slowly.',
      },
      {
        id: 'straight-leg-raise',
        name: 'Straight-leg raise',
        primaryMuscles: ['quads', 'hipFlexors'],
        position: 'floor',
        difficulty: 'gentle',
        isEachSide: true,
        repRange: [8, 12],
        loadedAreas: [...TRUNK, 'hips', 'knees'],
        instructions: 'Lie with one knee bent and lift the other, straight leg to the same height.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'kneeFlexion',
      primaryMuscles: ['hamstrings'],
      secondaryMuscles: ['calves'],
      loadedAreas: WHOLE_BODY,
      position: 'seated',
      repRange: [10, 15],
    },
    [
      {
        id: 'machine-seated-leg-curl',
        name: 'Machine seated leg curl',
        aliases: ['Seated leg curl'],
        equipment: ['machines'],
        loadedAreas: [...LEGS, 'abdomen'],
        instructions:
          'With the pad snug on your thighs, pull your heels under the seat and return slowly.',
      },
      {
        id: 'machine-lying-leg-curl',
        name: 'Machine lying leg curl',
        aliases: ['Lying leg curl'],
        equipment: ['machines'],
        position: 'reclined',
        instructions: 'Keep your hips on the pad, curl your heels toward you, and lower slowly.',
      },
      {
        id: 'seated-band-leg-curl',
        name: 'Seated band leg curl',
        equipment: ['bands'],
        isEachSide: true,
        loadedAreas: LEGS,
        instructions:
          'Anchor a band low in front, loop it on your ankle, and pull your heel under the chair.',
      },
      {
        id: 'standing-hamstring-curl',
        name: 'Standing hamstring curl',
        position: 'standing',
        difficulty: 'gentle',
        isEachSide: true,
        repRange: [8, 12],
        loadedAreas: LEGS,
        instructions: 'Stand tall beside a chair and bring one heel up behind you.',
      },
      {
        id: 'hamstring-walkout',
        name: 'Hamstring walkout',
        position: 'floor',
        difficulty: 'intermediate',
        tracking: 'time',
        loadedAreas: [...TRUNK, ...LEGS, 'neck'],
        instructions:
          'From a bridge, walk your heels out and back in small steps with your hips high.',
      },
      {
        id: 'nordic-hamstring-curl',
        name: 'Nordic hamstring curl',
        aliases: ['Nordic curl'],
        position: 'kneeling',
        difficulty: 'advanced',
        repRange: [3, 6],
        instructions:
          'Kneel with your ankles anchored, lower forward slowly, and catch yourself on your hands.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'ankleFlexion',
      primaryMuscles: ['calves'],
      loadedAreas: LEGS,
      position: 'standing',
      repRange: [12, 20],
    },
    [
      {
        id: 'standing-calf-raise',
        name: 'Standing calf raise',
        aliases: ['Calf raise', 'Bodyweight standing calf raise'],
        instructions: 'Rise onto the balls of your feet, pause, and lower slowly.',
      },
      {
        id: 'single-leg-calf-raise',
        name: 'Single-leg calf raise',
        aliases: ['Single leg standing calf raise'],
        difficulty: 'intermediate',
        isEachSide: true,
        repRange: [8, 15],
        instructions: 'Stand on one foot near a wall, rise as high as you can, and lower slowly.',
      },
      {
        id: 'dumbbell-standing-calf-raise',
        name: 'Dumbbell standing calf raise',
        equipment: ['dumbbells'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions: 'Hold dumbbells at your sides, rise onto your toes, pause, and lower.',
      },
      {
        id: 'dumbbell-seated-calf-raise',
        name: 'Dumbbell seated calf raise',
        equipment: ['dumbbells'],
        position: 'seated',
        loadedAreas: [...ARMS, 'knees', 'ankles'],
        instructions:
          'Let a dumbbell rest on your thighs near the knees, lift your heels, and lower slowly.',
      },
      {
        id: 'machine-standing-calf-raise',
        name: 'Machine standing calf raise',
        equipment: ['machines'],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions: 'With the pads on your shoulders, lower your heels fully and rise.',
      },
      {
        id: 'machine-seated-calf-raise',
        name: 'Machine seated calf raise',
        aliases: ['Seated calf raise', 'Plate loaded seated calf raise'],
        equipment: ['machines'],
        position: 'seated',
        loadedAreas: ['knees', 'ankles'],
        instructions: 'With the pad on your thighs, lower your heels fully and press up.',
      },
      {
        id: 'machine-calf-press',
        name: 'Machine calf press',
        aliases: ['Calf press on leg press', 'Calf press on seated leg press'],
        equipment: ['machines'],
        position: 'seated',
        loadedAreas: [...LEGS, 'back'],
        instructions:
          'With the balls of your feet on the platform, point your toes and return slowly.',
      },
      {
        id: 'seated-heel-raise',
        name: 'Seated heel raise',
        position: 'seated',
        difficulty: 'gentle',
        loadedAreas: ['ankles'],
        instructions: 'Sit with your feet flat, lift both heels high, and lower slowly.',
      },
      {
        id: 'seated-toe-raise',
        name: 'Seated toe raise',
        position: 'seated',
        difficulty: 'gentle',
        loadedAreas: ['ankles'],
        instructions: 'Keep your heels down, lift the front of both feet, and lower slowly.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'balance',
      primaryMuscles: ['calves'],
      secondaryMuscles: ['glutes'],
      loadedAreas: LEGS,
      position: 'standing',
      difficulty: 'gentle',
      tracking: 'time',
    },
    [
      {
        id: 'single-leg-balance',
        name: 'Single-leg balance',
        isEachSide: true,
        instructions: 'Stand on one foot within reach of a wall or a counter.',
      },
      {
        id: 'heel-to-toe-walk',
        name: 'Heel-to-toe walk',
        instructions:
          'Walk slowly beside a wall, placing each heel just in front of the other foot.',
      },
    ],
  ),
];
