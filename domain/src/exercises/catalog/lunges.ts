import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const LUNGES = [
  ...defineExercises(
    {
      pattern: 'lunge',
      primaryMuscles: ['quads', 'glutes'],
      secondaryMuscles: ['hamstrings', 'adductors', 'calves'],
      loadedAreas: [...TRUNK, ...LEGS],
      position: 'standing',
      isEachSide: true,
      repRange: [6, 12],
    },
    [
      {
        id: 'reverse-lunge',
        name: 'Reverse lunge',
        loadedAreas: LEGS,
        instructions:
          'Step back, lower your back knee toward the floor, and push through the front foot to stand.',
      },
      {
        id: 'forward-lunge',
        name: 'Forward lunge',
        aliases: ['Lunge', 'Bodyweight lunge'],
        difficulty: 'intermediate',
        instructions: 'Step forward, lower until both knees are bent, and push back to standing.',
      },
      {
        id: 'walking-lunge',
        name: 'Walking lunge',
        difficulty: 'intermediate',
        instructions: 'Lunge forward, then bring the back leg through into the next step.',
      },
      {
        id: 'lateral-lunge',
        name: 'Lateral lunge',
        aliases: ['Side lunge'],
        difficulty: 'intermediate',
        instructions:
          'Step wide, sit back over that foot with the other leg straight, and push back.',
      },
      {
        id: 'curtsy-lunge',
        name: 'Curtsy lunge',
        difficulty: 'intermediate',
        instructions:
          'Step one foot behind and across the other, lower with level hips, and stand.',
      },
      {
        id: 'split-squat',
        name: 'Split squat',
        loadedAreas: LEGS,
        instructions:
          'Stand in a long stride and lower straight down, then rise without moving your feet.',
      },
      {
        id: 'step-up',
        name: 'Step-up',
        loadedAreas: LEGS,
        instructions: 'Put your whole foot on a stable step, stand up on it, and lower slowly.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'lunge',
      primaryMuscles: ['quads', 'glutes'],
      secondaryMuscles: ['hamstrings', 'adductors', 'forearms'],
      loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
      position: 'standing',
      equipment: ['dumbbells'],
      difficulty: 'intermediate',
      isEachSide: true,
      repRange: [6, 12],
    },
    [
      {
        id: 'dumbbell-lunge',
        name: 'Dumbbell lunge',
        instructions:
          'With dumbbells at your sides, step forward, lower under control, and push back.',
      },
      {
        id: 'dumbbell-reverse-lunge',
        name: 'Dumbbell reverse lunge',
        instructions:
          'With dumbbells at your sides, step back and lower, then stand through the front foot.',
      },
      {
        id: 'dumbbell-walking-lunge',
        name: 'Dumbbell walking lunge',
        instructions:
          'Carry dumbbells at your sides and lunge forward step after step with a tall torso.',
      },
      {
        id: 'dumbbell-split-squat',
        name: 'Dumbbell split squat',
        difficulty: 'beginner',
        instructions: 'Hold dumbbells in a long stride, lower straight down, and rise.',
      },
      {
        id: 'dumbbell-bulgarian-split-squat',
        name: 'Dumbbell Bulgarian split squat',
        aliases: ['Bulgarian split squat'],
        equipment: ['dumbbells', 'bench'],
        instructions: 'Rest your back foot on the bench, lower over the front leg, and drive up.',
      },
      {
        id: 'dumbbell-step-up',
        name: 'Dumbbell step-up',
        equipment: ['dumbbells', 'bench'],
        instructions: 'Step onto the bench without pushing off the back foot, and lower slowly.',
      },
      {
        id: 'kettlebell-reverse-lunge',
        name: 'Kettlebell reverse lunge',
        equipment: ['kettlebell'],
        loadedAreas: WHOLE_BODY,
        instructions: 'Hold the bell at your chest, step back into a lunge, and stand.',
      },
      {
        id: 'barbell-lunge',
        name: 'Barbell lunge',
        equipment: ['barbell'],
        difficulty: 'advanced',
        loadedAreas: WHOLE_BODY,
        instructions:
          'With the bar on your upper back, step forward, lower, and push back to standing.',
      },
    ],
  ),
];
