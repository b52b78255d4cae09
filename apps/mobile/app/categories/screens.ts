import { CategoriesPage } from './categories';
import { CategoryFormPage } from './category-form';

export const categoryScreens = {
  Categories: { screen: CategoriesPage, linking: 'settings/categories' },
  CategoryForm: { screen: CategoryFormPage, linking: 'settings/categories/edit' },
};
