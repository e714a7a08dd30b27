import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const HINGES = [
  ...defineExercises(
    {
      pattern: 'hinge',
      primaryMuscles: ['hamstrings', 'glutes'],
      secondaryMuscles: ['lowerBack', 'upperBack', 'forearms'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
      difficulty: 'intermediate',
    },
    [
      {
        id: 'barbell-deadlift',
        name: 'Barbell deadlift',
        aliases: ['Deadlift', 'Conventional deadlift'],
        equipment: ['barbell'],
        primaryMuscles: ['hamstrings', 'glutes', 'lowerBack'],
        secondaryMuscles: ['quads', 'upperBack', 'forearms'],
        repRange: [3, 5],
        instructions:
          'With the bar over mid-foot and your back flat, push the floor away and stand tall.',
      },
      {
        id: 'barbell-sumo-deadlift',
        name: 'Barbell sumo deadlift',
        aliases: ['Sumo deadlift'],
        equipment: ['barbell'],
        difficulty: 'advanced',
        repRange: [3, 6],
        instructions:
          'Stand wide, grip inside your knees, and stand up with the bar close to your legs.',
      },
      {
        id: 'trap-bar-deadlift',
        name: 'Trap bar deadlift',
        aliases: ['Hex bar deadlift'],
        equipment: ['barbell', 'machines'],
        repRange: [4, 8],
        instructions: 'Stand inside the bar, grip the handles with a flat back, and stand up.',
      },
      {
        id: 'barbell-romanian-deadlift',
        name: 'Barbell Romanian deadlift',
        aliases: ['Romanian deadlift', 'RDL'],
        equipment: ['barbell'],
        repRange: [6, 12],
        instructions:
          'With soft knees, push your hips back and slide the bar to mid-shin, then stand.',
      },
      {
        id: 'barbell-stiff-leg-deadlift',
        name: 'Barbell stiff-leg deadlift',
        aliases: ['Straight leg deadlift'],
        equipment: ['barbell'],
        difficulty: 'advanced',
        repRange: [6, 10],
        instructions:
          'Keep your legs nearly straight and your back flat as you lower and lift the bar.',
      },
      {
        id: 'barbell-rack-pull',
        name: 'Barbell rack pull',
        aliases: ['Rack pull'],
        equipment: ['barbell'],
        difficulty: 'advanced',
        repRange: [3, 6],
        instructions: 'Start with the bar on pins at knee height, brace, and stand tall.',
      },
      {
        id: 'barbell-good-morning',
        name: 'Barbell good morning',
        equipment: ['barbell'],
        difficulty: 'advanced',
        repRange: [6, 10],
        instructions:
          'With a light bar on your back, push your hips back with a flat spine, then stand.',
      },
      {
        id: 'dumbbell-romanian-deadlift',
        name: 'Dumbbell Romanian deadlift',
        equipment: ['dumbbells'],
        difficulty: 'beginner',
        repRange: [6, 15],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'Push your hips back and slide the dumbbells down your legs, then stand tall.',
      },
      {
        id: 'dumbbell-deadlift',
        name: 'Dumbbell deadlift',
        equipment: ['dumbbells'],
        difficulty: 'beginner',
        repRange: [6, 12],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'Bend your hips and knees to lower the dumbbells beside your shins, then stand.',
      },
      {
        id: 'dumbbell-single-leg-romanian-deadlift',
        name: 'Dumbbell single-leg Romanian deadlift',
        equipment: ['dumbbells'],
        isEachSide: true,
        repRange: [6, 10],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions: 'Hinge on one leg with level hips as the other reaches back, then stand.',
      },
      {
        id: 'kettlebell-deadlift',
        name: 'Kettlebell deadlift',
        equipment: ['kettlebell'],
        difficulty: 'beginner',
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'With the bell between your feet, hinge with a flat back, grip it, and stand.',
      },
      {
        id: 'kettlebell-swing',
        name: 'Kettlebell swing',
        equipment: ['kettlebell'],
        repRange: [12, 20],
        instructions:
          'Hike the bell back, then snap your hips forward so that it floats to chest height.',
      },
      {
        id: 'band-deadlift',
        name: 'Band deadlift',
        equipment: ['bands'],
        difficulty: 'beginner',
        repRange: [10, 18],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'Stand on the band, hinge to grip it low, and stand tall against the tension.',
      },
      {
        id: 'cable-pull-through',
        name: 'Cable pull-through',
        equipment: ['machines'],
        difficulty: 'beginner',
        repRange: [10, 15],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'Face away with the rope between your legs, hinge back, and drive your hips forward.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'hinge',
      primaryMuscles: ['hamstrings', 'glutes'],
      secondaryMuscles: ['lowerBack'],
      loadedAreas: [...TRUNK, ...LEGS, 'neck'],
      position: 'standing',
    },
    [
      {
        id: 'bodyweight-good-morning',
        name: 'Bodyweight good morning',
        aliases: ['Hip hinge'],
        repRange: [10, 18],
        instructions:
          'With soft knees and relaxed arms, push your hips back with a flat spine, then stand.',
      },
      {
        id: 'single-leg-hip-hinge',
        name: 'Single-leg hip hinge',
        aliases: ['Single leg Romanian deadlift'],
        difficulty: 'intermediate',
        isEachSide: true,
        repRange: [6, 12],
        instructions:
          'Balance on one leg, tip forward as the other reaches back, and return with level hips.',
      },
      {
        id: 'back-extension',
        name: 'Back extension',
        aliases: ['Hyperextension', 'Back extension (hyperextension)'],
        equipment: ['machines'],
        primaryMuscles: ['lowerBack', 'glutes'],
        secondaryMuscles: ['hamstrings'],
        position: 'reclined',
        tracking: 'reps',
        instructions:
          'With your hips on the pad, lower your torso and lift until your body is straight.',
      },
      {
        id: 'weighted-back-extension',
        name: 'Weighted back extension',
        aliases: ['Back extension (weighted hyperextension)'],
        equipment: ['machines'],
        primaryMuscles: ['lowerBack', 'glutes'],
        secondaryMuscles: ['hamstrings'],
        position: 'reclined',
        difficulty: 'intermediate',
        loadedAreas: WHOLE_BODY,
        instructions:
          'Hold a plate at your chest, lower over the pad, and lift to a straight line.',
      },
    ],
  ),
];
