import { defineExercises, WHOLE_BODY } from './defineExercises';

export const WHOLE_BODY_EXERCISES = [
  ...defineExercises(
    {
      pattern: 'olympicLift',
      primaryMuscles: ['glutes', 'quads', 'upperBack'],
      secondaryMuscles: ['hamstrings', 'shoulders', 'lowerBack'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
      equipment: ['barbell'],
      impact: 'high',
      difficulty: 'advanced',
      repRange: [2, 5],
    },
    [
      {
        id: 'barbell-clean',
        name: 'Barbell clean',
        aliases: ['Clean'],
        instructions:
          'Drive the bar up from the floor, catch it on your shoulders in a squat, and stand.',
      },
      {
        id: 'barbell-power-clean',
        name: 'Barbell power clean',
        aliases: ['Power clean'],
        instructions:
          'Drive the bar up from the floor and catch it on your shoulders above a half squat.',
      },
      {
        id: 'barbell-hang-clean',
        name: 'Barbell hang clean',
        aliases: ['Hang clean'],
        instructions:
          'Start with the bar above your knees, extend fast, and catch it on your shoulders.',
      },
      {
        id: 'barbell-clean-and-jerk',
        name: 'Barbell clean and jerk',
        aliases: ['Clean and jerk'],
        instructions: 'Clean the bar to your shoulders, then dip and drive it overhead.',
      },
      {
        id: 'barbell-split-jerk',
        name: 'Barbell split jerk',
        aliases: ['Split jerk'],
        instructions: 'Dip, drive the bar overhead, and catch it with your feet split.',
      },
      {
        id: 'barbell-snatch',
        name: 'Barbell snatch',
        aliases: ['Snatch'],
        instructions:
          'With a wide grip, lift the bar from the floor to overhead and catch it in a squat.',
      },
      {
        id: 'barbell-power-snatch',
        name: 'Barbell power snatch',
        aliases: ['Power snatch'],
        instructions: 'Lift the bar from the floor to overhead and catch it above a half squat.',
      },
      {
        id: 'barbell-snatch-pull',
        name: 'Barbell snatch pull',
        aliases: ['Snatch pull'],
        instructions: 'With a wide grip, extend your legs and hips fast and finish with a shrug.',
      },
      {
        id: 'dumbbell-snatch',
        name: 'Dumbbell snatch',
        equipment: ['dumbbells'],
        isEachSide: true,
        instructions: 'Drive one dumbbell from the floor to overhead in one movement.',
      },
    ],
  ),
  ...defineExercises(
    {
      pattern: 'carry',
      primaryMuscles: ['forearms', 'upperBack'],
      secondaryMuscles: ['abs', 'obliques', 'glutes'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
      tracking: 'loadAndTime',
    },
    [
      {
        id: 'farmers-carry',
        name: "Farmer's carry",
        aliases: ["Farmer's walk", "Dumbbell farmer's walk"],
        equipment: ['dumbbells'],
        instructions: 'Walk tall in short steps with a heavy dumbbell in each hand.',
      },
      {
        id: 'dumbbell-suitcase-carry',
        name: 'Dumbbell suitcase carry',
        equipment: ['dumbbells'],
        primaryMuscles: ['obliques', 'forearms'],
        secondaryMuscles: ['abs', 'upperBack'],
        isEachSide: true,
        instructions: 'Walk with one dumbbell at your side without leaning.',
      },
      {
        id: 'kettlebell-suitcase-carry',
        name: 'Kettlebell suitcase carry',
        aliases: ['Kettlebell carry'],
        equipment: ['kettlebell'],
        primaryMuscles: ['obliques', 'forearms'],
        secondaryMuscles: ['abs', 'upperBack'],
        isEachSide: true,
        instructions: 'Walk with the bell at one side and keep your shoulders level.',
      },
    ],
  ),
];
