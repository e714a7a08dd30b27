export * from './dayTotals';
export * from './food';
export * from './loggedDates';
export * from './mealEntry';
export * from './ownFood';
export * from './portion';
export * from './recentFoods';
