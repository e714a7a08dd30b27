import { ARMS, defineExercises, LEGS, TRUNK, WHOLE_BODY } from './defineExercises';

export const SQUATS = [
  ...defineExercises(
    {
      pattern: 'squat',
      primaryMuscles: ['quads', 'glutes'],
      secondaryMuscles: ['adductors', 'hamstrings'],
      loadedAreas: WHOLE_BODY,
      position: 'standing',
    },
    [
      {
        id: 'bodyweight-squat',
        name: 'Bodyweight squat',
        aliases: ['Air squat'],
        repRange: [10, 20],
        loadedAreas: [...TRUNK, ...LEGS],
        instructions:
          'Sit down between your heels with your knees following your toes, then stand tall.',
      },
      {
        id: 'pause-squat',
        name: 'Pause squat',
        repRange: [8, 12],
        loadedAreas: [...TRUNK, ...LEGS],
        instructions: 'Lower slowly, hold the bottom of the squat for two seconds, then stand.',
      },
      {
        id: 'sit-to-stand',
        name: 'Sit-to-stand',
        aliases: ['Chair squat'],
        difficulty: 'gentle',
        repRange: [6, 12],
        loadedAreas: LEGS,
        instructions:
          'From the front of a sturdy chair, stand up without using your hands, then sit down slowly.',
      },
      {
        id: 'wall-sit',
        name: 'Wall sit',
        tracking: 'time',
        loadedAreas: LEGS,
        instructions:
          'Slide down a wall until your thighs are near level, and hold while breathing steadily.',
      },
      {
        id: 'pistol-squat',
        name: 'Pistol squat',
        difficulty: 'advanced',
        isEachSide: true,
        repRange: [3, 6],
        loadedAreas: [...TRUNK, ...LEGS, 'shoulders'],
        instructions:
          'Hold one leg out in front, squat on the other as low as you can control, and stand.',
      },
      {
        id: 'band-squat',
        name: 'Band squat',
        equipment: ['bands'],
        repRange: [10, 20],
        instructions:
          'Stand on the band with its ends at your shoulders, squat, and stand against the tension.',
      },
      {
        id: 'goblet-squat',
        name: 'Goblet squat',
        aliases: ['Dumbbell goblet squat'],
        equipment: ['dumbbells'],
        repRange: [6, 15],
        instructions:
          'Hold one dumbbell at your chest, squat with your elbows inside your knees, and stand.',
      },
      {
        id: 'kettlebell-goblet-squat',
        name: 'Kettlebell goblet squat',
        equipment: ['kettlebell'],
        instructions:
          'Hold the bell by its horns at your chest, squat with a tall torso, and stand.',
      },
      {
        id: 'dumbbell-squat',
        name: 'Dumbbell squat',
        equipment: ['dumbbells'],
        repRange: [6, 15],
        loadedAreas: [...ARMS, ...TRUNK, ...LEGS, 'neck'],
        instructions:
          'Hold dumbbells at your sides, squat with your chest up, and push the floor away.',
      },
      {
        id: 'dumbbell-sumo-squat',
        name: 'Dumbbell sumo squat',
        equipment: ['dumbbells'],
        primaryMuscles: ['quads', 'glutes', 'adductors'],
        secondaryMuscles: ['hamstrings'],
        instructions:
          'Stand wide with your toes out and lower one dumbbell between your legs, then stand.',
      },
      {
        id: 'barbell-back-squat',
        name: 'Barbell back squat',
        aliases: ['Barbell squat', 'Back squat', 'Full squat'],
        equipment: ['barbell'],
        difficulty: 'intermediate',
        repRange: [5, 12],
        instructions:
          'With the bar on your upper back, brace, squat to about parallel, and drive up.',
      },
      {
        id: 'barbell-front-squat',
        name: 'Barbell front squat',
        aliases: ['Front squat'],
        equipment: ['barbell'],
        difficulty: 'advanced',
        repRange: [4, 8],
        instructions:
          'Rest the bar on the front of your shoulders, keep your elbows high, squat and stand.',
      },
      {
        id: 'barbell-box-squat',
        name: 'Barbell box squat',
        equipment: ['barbell', 'bench'],
        difficulty: 'intermediate',
        repRange: [5, 10],
        instructions: 'Sit back to touch the bench without relaxing, then drive up.',
      },
      {
        id: 'smith-machine-squat',
        name: 'Smith machine squat',
        equipment: ['machines'],
        difficulty: 'intermediate',
        repRange: [6, 12],
        instructions:
          'Set your feet slightly ahead of the bar, squat to about parallel, and stand.',
      },
      {
        id: 'hack-squat',
        name: 'Hack squat',
        aliases: ['Machine hack squat'],
        equipment: ['machines'],
        difficulty: 'intermediate',
        repRange: [6, 15],
        instructions:
          'Keep your back on the pad, lower until your knees are well bent, and press up.',
      },
      {
        id: 'leg-press',
        name: 'Leg press',
        aliases: ['Machine leg press'],
        equipment: ['machines'],
        position: 'seated',
        repRange: [6, 15],
        loadedAreas: [...TRUNK, ...LEGS],
        instructions:
          'Lower the platform while your hips stay on the seat, then press without locking your knees.',
      },
      {
        id: 'seated-leg-press',
        name: 'Seated leg press',
        aliases: ['Machine seated leg press', 'Machine horizontal leg press'],
        equipment: ['machines'],
        position: 'seated',
        loadedAreas: [...TRUNK, ...LEGS],
        instructions: 'Start with your knees at a right angle and press through your whole foot.',
      },
    ],
  ),
];
