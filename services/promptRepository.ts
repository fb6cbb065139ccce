import type { Prompt, PromptText } from '../domain/prompt';

export interface PromptRepository {
  /** Sorted by `sortOrder`. */
  listPrompts(): Promise<Prompt[]>;
  updatePrompt(promptId: string, text: PromptText): Promise<void>;
  restorePrompt(promptId: string): Promise<void>;
  restoreAllPrompts(): Promise<void>;
}
