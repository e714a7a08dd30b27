import { defineAccountStore } from './accountStore';

/** The checked ingredients of one plan's shopping list. */
export const getShoppingListStore = defineAccountStore<{
  planId: string | null;
  checkedIds: string[];
}>('shoppingList', () => ({ planId: null, checkedIds: [] }));
