import { memo } from 'react';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import TextField from '../../components/forms/TextField';
import { SCORE_FIELDS, SCORE_LABELS } from '../../domain/scores';
import ScoreSelector, { type ResultControl } from './ScoreSelector';

interface ResultFieldsProps {
  control: ResultControl;
}

function ResultFields({ control }: ResultFieldsProps) {
  return (
    <>
      <Card className="gap-4 p-4">
        {SCORE_FIELDS.map(scoreField => (
          <ScoreSelector
            key={scoreField.key}
            control={control}
            scoreField={scoreField}
          />
        ))}
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText
            variant="caption"
            color="foreground-muted"
          >{`1 · ${SCORE_LABELS[1]}`}</AppText>
          <AppText
            variant="caption"
            color="foreground-muted"
          >{`5 · ${SCORE_LABELS[5]}`}</AppText>
        </View>
      </Card>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What did you notice?"
        isOptional
        layout="paragraph"
      />
      <TextField
        control={control}
        name="nextAdjustment"
        label="Next adjustment"
        placeholder="What would you change next time?"
        isOptional
        layout="paragraph"
      />
    </>
  );
}

// The form above re-renders when it becomes dirty; the fields need not.
export default memo(ResultFields);
