import { View } from 'react-native';
import AppText from '../../components/AppText';
import RowCard from '../../components/RowCard';
import { EMPTY_VALUE } from '../../domain/formatting';
import { SETUP_FIELDS } from '../../domain/setupFields';
import type { TrialSetup } from '../../domain/trial';

const OVERVIEW_KEYS: (keyof TrialSetup)[] = [
  'food',
  'applianceLabel',
  'temperatureValue',
  'durationSec',
];
const CARD_FIELDS = SETUP_FIELDS.filter(
  field => !OVERVIEW_KEYS.includes(field.key),
);

interface SetupCardProps {
  trial: TrialSetup;
}

/** The setup fields that TrialOverview does not show. */
export default function SetupCard({ trial }: SetupCardProps) {
  return (
    <RowCard>
      {CARD_FIELDS.map(({ key, label, format }) => {
        const value = format(trial);
        return (
          <View
            key={key}
            accessible
            aria-label={`${label}: ${value || 'not noted'}`}
            className="flex-row flex-wrap justify-between gap-x-4 py-3"
          >
            <AppText color="foreground-muted">{label}</AppText>
            <AppText
              variant="bodyStrong"
              color={value ? 'foreground' : 'foreground-muted'}
              className="max-w-full"
            >
              {value || EMPTY_VALUE}
            </AppText>
          </View>
        );
      })}
    </RowCard>
  );
}
