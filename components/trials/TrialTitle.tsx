import { View } from 'react-native';
import type { Trial } from '../../domain/trial';
import AppText from '../AppText';
import PreferredStar from './PreferredStar';

interface TrialTitleProps {
  trial: Trial;
  variant: 'heading' | 'subheading';
}

/** The food, followed by a star when the trial is preferred. */
export default function TrialTitle({ trial, variant }: TrialTitleProps) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <AppText variant={variant} numberOfLines={2} className="min-w-0 shrink">
        {trial.food}
      </AppText>
      {trial.isPreferred && (
        <PreferredStar size={variant === 'heading' ? 18 : 15} />
      )}
    </View>
  );
}
