import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Button from '../../components/Button';
import IconTile from '../../components/IconTile';
import MessageState from '../../components/states/MessageState';
import NoMatchState from '../../components/states/NoMatchState';
import type { TrialFilter } from '../../domain/trial';
import { setFilter, setSearchText } from '../../stores/trialListStore';
import { FILTER_LABELS } from './filterLabels';

const EMPTY_FILTER_STATES = {
  drafts: {
    icon: Pencil,
    title: 'No drafts',
    message:
      'Every trial has been scored. New trials and clones wait here until you score them.',
  },
  completed: {
    icon: CircleCheck,
    title: 'Nothing completed yet',
    message: 'Open a draft and tap Complete to score how it turned out.',
  },
  preferred: {
    icon: Star,
    title: 'No preferred setups yet',
    message:
      'Tap the star on a completed trial to keep it as your best for that food.',
  },
};

function showAllTrials(): void {
  setFilter('all');
  setSearchText('');
}

interface NoResultsStateProps {
  filter: TrialFilter;
  searchText: string;
}

export default function NoResultsState({
  filter,
  searchText,
}: NoResultsStateProps) {
  const searchTerms = searchText.trim();
  if (searchTerms !== '') {
    const scope = filter === 'all' ? '' : ` under ${FILTER_LABELS[filter]}`;
    return (
      <NoMatchState
        message={`No food or appliance${scope} matches “${searchTerms}”.`}
        actionLabel="Show all trials"
        onPress={showAllTrials}
      />
    );
  }
  // The unfiltered list is empty only while it replaces an empty result.
  if (filter === 'all') {
    return null;
  }
  const { icon, title, message } = EMPTY_FILTER_STATES[filter];
  return (
    <MessageState
      illustration={<IconTile icon={icon} tone="primary" size="large" />}
      title={title}
      message={message}
    >
      <Button
        label="Show all trials"
        variant="secondary"
        onPress={showAllTrials}
      />
    </MessageState>
  );
}
