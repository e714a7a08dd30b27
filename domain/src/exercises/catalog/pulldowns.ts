import { defineExercises, TRUNK, UPPER_BODY, WHOLE_BODY } from './defineExercises';

export const PULLDOWNS = [
  ...defineExercises(
    {
      pattern: 'verticalPull',
      primaryMuscles: ['lats'],
      secondaryMuscles: ['biceps', 'upperBack', 'forearms'],
      loadedAreas: WHOLE_BODY,
      position: 'suspended',
      equipment: ['pullUpBar'],
      difficulty: 'intermediate',
      repRange: [3, 6],
    },
    [
      {
        id: 'pull-up',
        name: 'Pull-up',
        aliases: ['Bodyweight pull-up'],
        loadedAreas: [...UPPER_BODY, ...TRUNK],
        instructions: 'Hang with your palms away, pull your chin over the bar, and lower fully.',
      },
      {
        id: 'chin-up',
        name: 'Chin-up',
        primaryMuscles: ['lats', 'biceps'],
        secondaryMuscles: ['upperBack', 'forearms'],
        loadedAreas: [...UPPER_BODY, ...TRUNK],
        instructions:
          'Hang with your palms toward you, pull your chin over the bar, and lower fully.',
      },
      {
        id: 'wide-grip-pull-up',
        name: 'Wide-grip pull-up',
        aliases: ['Wide pull-up'],
        difficulty: 'advanced',
        loadedAreas: [...UPPER_BODY, ...TRUNK],
        instructions: 'Grip wider than your shoulders and pull your upper chest toward the bar.',
      },
      {
        id: 'weighted-pull-up',
        name: 'Weighted pull-up',
        equipment: ['pullUpBar', 'dumbbells'],
        difficulty: 'advanced',
        instructions: 'With weight on a belt or between your feet, pull up without swinging.',
      },
      {
        id: 'negative-pull-up',
        name: 'Negative pull-up',
        repRange: [3, 5],
        instructions: 'Step up to the top of a pull-up, then take four seconds to lower yourself.',
      },
      {
        id: 'assisted-pull-up',
        name: 'Assisted pull-up',
        equipment: ['machines'],
        difficulty: 'beginner',
        tracking: 'assistedReps',
        repRange: [6, 12],
        instructions: 'Kneel on the pad, pull your chin above your hands, and lower fully.',
      },
      {
        id: 'assisted-chin-up',
        name: 'Assisted chin-up',
        equipment: ['machines'],
        difficulty: 'beginner',
        tracking: 'assistedReps',
        repRange: [6, 12],
        instructions: 'Kneel on the pad with your palms toward you, pull up, and lower fully.',
      },
      {
        id: 'band-assisted-pull-up',
        name: 'Band-assisted pull-up',
        aliases: ['Band pull-up'],
        equipment: ['pullUpBar', 'bands'],
        repRange: [5, 10],
        instructions: 'Put one foot in a band looped over the bar, pull up, and lower slowly.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'verticalPull',
      primaryMuscles: ['lats'],
      secondaryMuscles: ['biceps', 'upperBack'],
      loadedAreas: [...UPPER_BODY, ...TRUNK],
      position: 'seated',
      equipment: ['machines'],
    },
    [
      {
        id: 'cable-lat-pulldown',
        name: 'Cable lat pulldown',
        aliases: ['Lat pulldown', 'Cable wide grip lat pulldown'],
        instructions:
          'Lean back slightly, pull the bar to your upper chest, and let it rise slowly.',
      },
      {
        id: 'close-grip-lat-pulldown',
        name: 'Close-grip lat pulldown',
        aliases: ['Cable close grip lat pulldown'],
        instructions: 'Pull a narrow handle to your chest with your elbows close to your sides.',
      },
      {
        id: 'underhand-lat-pulldown',
        name: 'Underhand lat pulldown',
        aliases: ['Cable underhand lat pulldown', 'Cable reverse grip lat pulldown'],
        instructions: 'With your palms toward you, pull the bar to your upper chest.',
      },
      {
        id: 'machine-lat-pulldown',
        name: 'Machine lat pulldown',
        instructions: 'With your thighs under the pads, pull the handles down to your shoulders.',
      },
      {
        id: 'band-lat-pulldown',
        name: 'Band lat pulldown',
        equipment: ['bands'],
        repRange: [10, 18],
        instructions: 'Anchor a band high, sit tall, and pull your elbows down to your sides.',
      },
      {
        id: 'seated-towel-pulldown',
        name: 'Seated towel pulldown',
        equipment: [],
        difficulty: 'gentle',
        instructions:
          'Hold a towel taut overhead and keep pulling it apart as you lower it to your chest.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'pullover',
      primaryMuscles: ['lats'],
      secondaryMuscles: ['chest', 'triceps'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
      repRange: [10, 15],
    },
    [
      {
        id: 'cable-straight-arm-pulldown',
        name: 'Cable straight-arm pulldown',
        aliases: ['Cable straight arm lat pulldown', 'Rope straight arm pulldown'],
        equipment: ['machines'],
        instructions: 'With straight arms, sweep a high bar down to your thighs.',
      },
      {
        id: 'dumbbell-pullover',
        name: 'Dumbbell pullover',
        equipment: ['dumbbells', 'bench'],
        position: 'reclined',
        difficulty: 'intermediate',
        loadedAreas: [...UPPER_BODY, ...TRUNK],
        instructions:
          'Lower one dumbbell behind your head with soft elbows and pull it back over your chest.',
      },
    ],
  ),
];
