import { useWatch } from 'react-hook-form';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import ChipRow from '../../components/ChipRow';
import { formatCount } from '../../domain/formatting';
import { parseForm } from '../../domain/input/parsing';
import { SETUP_PARSERS, type SetupInput } from '../../domain/input/setupInput';
import { listSetupChanges } from '../../domain/setupChanges';
import type { TrialSetup } from '../../domain/trial';
import type { SetupFieldProps } from './setupFieldProps';

interface ChangeSummaryProps extends SetupFieldProps {
  parent: TrialSetup;
}

/** Lists the changes from `parent` as they are typed. Invalid fields are skipped. */
export default function ChangeSummary({ control, parent }: ChangeSummaryProps) {
  const input = useWatch({ control }) as SetupInput;
  const { output } = parseForm(SETUP_PARSERS, input);
  const changes = listSetupChanges(parent, { ...parent, ...output });

  return (
    <ChipRow>
      <AppText variant="caption" color="foreground-muted" className="py-1">
        {changes.length === 0
          ? 'Same setup so far'
          : formatCount(changes.length, 'change')}
      </AppText>
      {changes.map(change => (
        <Badge key={change.key} label={change.summary} />
      ))}
    </ChipRow>
  );
}
