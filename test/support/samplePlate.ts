/** The dev model's reply to every plate photo. */
export const SAMPLE_PLATE_REPLY = {
  items: [
    {
      name: 'Sample: grilled chicken',
      grams: 150,
      macros: { kcal: 248, protein: 46, carbs: 0, fat: 5, fiber: 0 },
    },
    {
      name: 'Sample: white rice',
      grams: 160,
      macros: { kcal: 208, protein: 4, carbs: 45, fat: 0, fiber: 1 },
    },
    {
      name: 'Sample: broccoli',
      grams: 90,
      macros: { kcal: 32, protein: 2, carbs: 6, fat: 0, fiber: 3 },
    },
  ],
};
