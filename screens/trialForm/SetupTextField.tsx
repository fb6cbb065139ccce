import TextField from '../../components/forms/TextField';
import NameSuggestions from './NameSuggestions';
import PreviousValue from './PreviousValue';
import type { SetupFieldProps } from './setupFieldProps';

const TEXT_FIELDS = {
  food: { label: 'Food', placeholder: 'What are you cooking?' },
  applianceLabel: { label: 'Appliance', placeholder: 'Which air fryer?' },
  sourceNote: {
    label: 'Source note',
    placeholder: 'Brand, recipe or package',
    layout: 'growing',
  },
  amount: { label: 'Amount', placeholder: 'Weight or pieces' },
  midpointNote: {
    label: 'Midpoint note',
    placeholder: 'Timing or a temperature change',
    layout: 'growing',
  },
} as const;

interface SetupTextFieldProps extends SetupFieldProps {
  name: keyof typeof TEXT_FIELDS;
}

export default function SetupTextField({
  control,
  parent,
  name,
}: SetupTextFieldProps) {
  const hasSuggestions = name === 'food' || name === 'applianceLabel';
  return (
    <TextField
      control={control}
      name={name}
      {...TEXT_FIELDS[name]}
      isOptional={name !== 'food'}
      accessory={
        <PreviousValue control={control} parent={parent} name={name} />
      }
      renderFooter={(text, setText) =>
        hasSuggestions && (
          <NameSuggestions field={name} text={text} onSelect={setText} />
        )
      }
    />
  );
}
