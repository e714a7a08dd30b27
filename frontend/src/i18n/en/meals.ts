export const meals = {
  slotNames: { breakfast: 'breakfast', lunch: 'lunch', dinner: 'dinner', snack: 'snacks' },
  slotOnDate: '{{slot}} on {{date}}',
  added_one: '{{name}} added to {{meal}}',
  added_other: '{{count}} foods added to {{meal}}',
  errors: {},
  validation: { targetBelowMinorMinimum: 'Under 18, the target is 2,000 kcal or more.' },
} as const;
