import { countCharacters } from '../../domain/text';
import AppText from '../AppText';

/** The counter appears at this fraction of the maximum length. */
const VISIBLE_FRACTION = 0.9;

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export default function CharacterCounter({
  text,
  maxLength,
}: CharacterCounterProps) {
  const length = countCharacters(text);
  if (length < maxLength * VISIBLE_FRACTION) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? 'danger' : 'foreground-muted'}
      className="ml-auto"
    >
      {`${length} of ${maxLength}`}
    </AppText>
  );
}
