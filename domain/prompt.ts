export type PromptCategory =
  'frozen' | 'vegetables' | 'proteins' | 'reheating' | 'baking';

export interface PromptText {
  title: string;
  hint: string;
}

export interface Prompt extends PromptText {
  id: string;
  category: PromptCategory;
  defaultTitle: string;
  defaultHint: string;
  isEdited: boolean;
  sortOrder: number;
}

export const PROMPT_CATEGORY_LABELS: Record<PromptCategory, string> = {
  frozen: 'Frozen favorites',
  vegetables: 'Vegetables',
  proteins: 'Proteins',
  reheating: 'Reheating',
  baking: 'Baking',
};
