import { memo } from 'react';
import type { Control } from 'react-hook-form';
import TextField from '../../components/forms/TextField';
import type { PromptText } from '../../domain/prompt';

interface PromptFieldsProps {
  control: Control<PromptText, unknown, PromptText>;
}

function PromptFields({ control }: PromptFieldsProps) {
  return (
    <>
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name of the food"
      />
      <TextField
        control={control}
        name="hint"
        label="Hint"
        placeholder="What is worth noting?"
        isOptional
        layout="growing"
      />
    </>
  );
}

// The form above re-renders when it becomes dirty; the fields need not.
export default memo(PromptFields);
