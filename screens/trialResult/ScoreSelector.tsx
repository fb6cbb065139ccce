import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import SegmentedControl from '../../components/SegmentedControl';
import { useServices } from '../../contexts/ServicesContext';
import type { ResultInput } from '../../domain/input/resultInput';
import {
  SCORE_LABELS,
  SCORE_VALUES,
  type ScoreField,
} from '../../domain/scores';
import type { Score, TrialResult } from '../../domain/trial';

const SCORE_OPTIONS = SCORE_VALUES.map(value => ({
  value,
  label: String(value),
}));

export type ResultControl = Control<ResultInput, unknown, TrialResult>;

interface ScoreSelectorProps {
  control: ResultControl;
  scoreField: ScoreField;
}

export default function ScoreSelector({
  control,
  scoreField: { key, label },
}: ScoreSelectorProps) {
  const { haptics } = useServices();
  const { field } = useController({ control, name: key });

  function selectScore(score: Score): void {
    field.onChange(score);
    haptics.playTick();
  }

  return (
    <View className="gap-2">
      <View
        accessible
        className="flex-row flex-wrap items-center justify-between gap-x-2"
      >
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText
          variant="label"
          color={field.value === null ? 'foreground-muted' : 'primary'}
        >
          {field.value === null ? 'Not scored' : SCORE_LABELS[field.value]}
        </AppText>
      </View>
      <SegmentedControl
        label={label}
        tone="primary"
        isFullWidth
        options={SCORE_OPTIONS}
        value={field.value}
        onChange={selectScore}
      />
    </View>
  );
}
