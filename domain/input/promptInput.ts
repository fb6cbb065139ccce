import type { PromptText } from '../prompt';
import { createTextParser, type FieldParsers } from './parsing';

export const PROMPT_PARSERS: FieldParsers<PromptText, PromptText> = {
  title: createTextParser('title', 'Enter a title.'),
  hint: createTextParser('hint'),
};
