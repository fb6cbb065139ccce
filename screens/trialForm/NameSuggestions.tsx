import History from 'lucide-react-native/icons/history';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import { useNameSuggestionsQuery } from '../../hooks/useTrialQueries';
import type { NameField } from '../../services/trialRepository';

interface NameSuggestionsProps {
  field: NameField;
  text: string;
  onSelect: (name: string) => void;
}

/** Names from the cook's own trials. Hidden once `text` is one of them. */
export default function NameSuggestions({
  field,
  text,
  onSelect,
}: NameSuggestionsProps) {
  const { data: names = [] } = useNameSuggestionsQuery(field, text);
  if (names.length === 0 || names.includes(text.trim())) {
    return null;
  }
  return (
    <ChipRow>
      {names.map(name => (
        <Chip
          key={name}
          label={name}
          accessibleName={`Use ${name}`}
          icon={History}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
