import clsx from 'clsx';
import { View } from 'react-native';
import { SCORE_FIELDS, SCORE_VALUES } from '../../domain/scores';
import type { TrialScores } from '../../domain/trial';
import AppText from '../AppText';

interface ScoreBarsProps {
  scores: TrialScores;
}

export default function ScoreBars({ scores }: ScoreBarsProps) {
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2">
      {SCORE_FIELDS.map(({ key, label, shortLabel }) => {
        const score = scores[key] ?? 0;
        return (
          <View
            key={key}
            accessible
            aria-label={`${label} ${score} of 5`}
            className="grow pb-2.5"
          >
            <View className="flex-row justify-between gap-0.5">
              <AppText
                variant="caption"
                color="foreground-muted"
                className="min-w-score-label"
              >
                {shortLabel}
              </AppText>
              <AppText variant="label">{score}</AppText>
            </View>
            {/* Absolute, so that the label alone sets the width of the column. */}
            <View className="absolute bottom-0 left-0 right-0 flex-row gap-0.5">
              {SCORE_VALUES.map(value => (
                <View
                  key={value}
                  className={clsx(
                    'h-1.5 flex-1 rounded-full',
                    value <= score ? 'bg-primary' : 'bg-border',
                  )}
                />
              ))}
            </View>
          </View>
        );
      })}
    </View>
  );
}
